import { drawCircle, drawLine, drawRect, drawShape, groupElements, repeatElement } from './svg';

// Each function draws a background, and `subject` in front of it.

export function drawWorkbench(subject: string, color = '#96704a'): string {
  return [
    groupElements('filter="url(#grain)"', drawRect(-600, -400, 1200, 800, color)),
    repeatElement(4, (index) => drawRect(-600, index * 210 - 310, 1200, 3, '#00000050')),
    groupElements('filter="url(#shadow)"', subject),
  ].join('');
}

function drawHorizon(treeColor: string): string {
  return [
    drawRect(-600, -400, 1200, 460, 'url(#sky)'),
    groupElements(
      'filter="url(#blur)"',
      drawRect(-460, -260, 300, 40, '#ffffffb0', 20),
      drawRect(180, -220, 340, 34, '#ffffffa0', 17),
    ),
    drawShape('M-600 -60Q-400 -190 -180 -90T240 -100T600 -130V80H-600Z', '#8fa9b8'),
    repeatElement(31, (index) =>
      drawCircle(index * 40 - 600, 14 + 14 * Math.sin(index * 1.7), 52 + 14 * Math.sin(index * 2.9), treeColor),
    ),
  ].join('');
}

function drawGrass(color: string): string {
  return repeatElement(150, (index) =>
    drawLine(`M${index * 8 - 600} ${290 + 100 * Math.sin(index * index)}l${12 * Math.sin(index * 3.1)} -30`, color, 3),
  );
}

export function drawRoad(subject: string): string {
  return [
    drawHorizon('#4c7350'),
    drawRect(-600, 50, 1200, 50, '#8ba55e'),
    groupElements('filter="url(#grain)"', drawRect(-600, 92, 1200, 308, '#74777e')),
    repeatElement(4, (index) => drawShape(`M${index * 340 - 600} 290h200l-10 14h-200Z`, '#ecd27a')),
    subject,
  ].join('');
}

export function drawField(subject: string): string {
  return [
    drawHorizon('#66744a'),
    groupElements('filter="url(#grain)"', drawRect(-600, 50, 1200, 350, '#a79b62')),
    subject,
    drawGrass('#76803f'),
  ].join('');
}

export function drawLake(subject: string): string {
  return [
    drawHorizon('#3c6650'),
    drawRect(-600, 40, 1200, 360, 'url(#water)'),
    repeatElement(50, (index) =>
      drawRect(560 * Math.sin(index * index) - 40, 56 + index * 7, 50 + index * 2, 3, '#ffffff38', 2),
    ),
    subject,
  ].join('');
}

export function drawBarn(subject: string): string {
  return [
    repeatElement(
      15,
      (index) =>
        drawRect(index * 80 - 600, -400, 80, 500, index % 2 ? '#4b392b' : '#554131') +
        drawRect(index * 80 - 600, -400, 3, 500, '#241a13'),
    ),
    drawLine('M-600 -250H600M-560 -250L-380 -420M560 -250L380 -420', '#33261c', 36),
    groupElements('filter="url(#grain)"', drawRect(-600, 92, 1200, 308, '#7d6a4c')),
    subject,
    drawGrass('#b9a060'),
    drawShape('M-420 -400H-330L90 400H-170ZM-120 -400H-80L380 400H260Z', '#ffe9b022', 'filter="url(#blur)"'),
  ].join('');
}

export function drawGarage(subject: string): string {
  return [
    drawRect(-600, -400, 1200, 500, '#dcdcd6'),
    drawRect(-600, -70, 1200, 170, '#3f6283'),
    drawRect(-600, -88, 1200, 12, '#b3261e'),
    repeatElement(6, (index) => drawRect(index * 150 - 440, -320, 130, 110, 'url(#sky)', 4)),
    groupElements('filter="url(#grain)"', drawRect(-600, 92, 1200, 308, '#a5a6a3')),
    subject,
  ].join('');
}
