import { runInNewContext } from 'node:vm';

import * as swiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { EMPTY_WIDGET_CONTENT } from '../../../domain/widgetContent';
import { widgetTheme } from '../../../theme/widgetTheme';

const mockStoredValues = new Map();
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItem: async (key) => mockStoredValues.get(key) ?? null,
    setItem: async (key, value) => mockStoredValues.set(key, value),
  },
}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));

// react-native-android-widget reads its native module when it loads.
const androidModule = { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = androidModule;
const { deviceHomeWidget, registerWidgetTask } = jest.requireActual('./deviceHomeWidget');

const CONTENT = {
  url: 'fendertag://project/rambler',
  title: 'Red Rambler',
  subtitle: '1965 Rambler Classic',
  progress: {
    installedPercent: 25,
    partsText: '4 parts · 25% installed',
    milestoneTitle: 'First start',
    milestoneDetail: 'Mar 14, 2027',
  },
};
const SMALL = { widgetFamily: 'systemSmall', width: 150, height: 150 };
const MEDIUM = { widgetFamily: 'systemMedium', width: 330, height: 150 };

/** Evaluates the layout string in an empty context, as the widget extension does. */
function evaluateIosLayout(props, environment) {
  const [, layoutSource] = createWidget.mock.lastCall;
  const createNode = (type, { children, ...nodeProps }) =>
    type === 'Text' ? { props: { ...nodeProps, text: children } } : { props: nodeProps, children };
  const viewNames = ['Divider', 'HStack', 'ProgressView', 'Spacer', 'Text', 'VStack'];
  const renderLayout = runInNewContext(`(${layoutSource})`, {
    ...Object.fromEntries(viewNames.map((name) => [name, name])),
    ...swiftUiModifiers,
    _jsx: createNode,
    _jsxs: createNode,
  });
  return renderLayout(props, environment);
}

function findIosModifier(root, type) {
  return root.props.modifiers.find(({ $type }) => $type === type);
}

/** Each driver returns the view tree that reaches native code. */
const PLATFORM_DRIVERS = {
  ios: {
    async drawWidget(content, { widgetFamily }, colorScheme = 'light') {
      await deviceHomeWidget.update({ content, theme: widgetTheme });
      const [props] = createWidget.mock.results[0].value.updateSnapshot.mock.lastCall;
      return evaluateIosLayout(props, { widgetFamily, colorScheme, widgetContentMargins: {} });
    },
    getTapUrl: (root) => findIosModifier(root, 'widgetURL').url,
    getBackground: (root) => findIosModifier(root, 'containerBackground').style.color,
  },
  android: {
    async drawWidget(content, { width, height }, colorScheme = 'light') {
      androidModule.getWidgetInfo.mockResolvedValueOnce([{ widgetId: 1, width, height }]);
      const drawnTrees = new Promise((resolve) => androidModule.drawWidgetById.mockImplementationOnce(resolve));
      await deviceHomeWidget.update({ content, theme: widgetTheme });
      return (await drawnTrees)[colorScheme];
    },
    getTapUrl: ({ props }) => props.clickAction === 'OPEN_URI' && props.clickActionData.uri,
    getBackground: ({ props }) => props.backgroundColor,
  },
};
const { drawWidget, getTapUrl, getBackground } = PLATFORM_DRIVERS[Platform.OS];

function listTexts({ props, children = [] }) {
  return props.text === undefined ? children.filter(Boolean).flatMap(listTexts) : [props.text];
}

async function placeAndroidWidget() {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerWidgetTask(widgetTheme);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction: 'WIDGET_ADDED', widgetName: 'ActiveProject', widgetId: 2, width: 150, height: 150 });
  return androidModule.drawWidgetById.mock.lastCall[0].light;
}

beforeEach(() => mockStoredValues.clear());

test('the small widget shows the project, its progress and its milestone', async () => {
  expect(listTexts(await drawWidget(CONTENT, SMALL))).toEqual([
    'Red Rambler',
    '1965 Rambler Classic',
    '4 parts · 25% installed',
    'First start',
    'Mar 14, 2027',
  ]);
});

test('the medium widget gives the milestone its own column', async () => {
  const { children: columns } = await drawWidget(CONTENT, MEDIUM);

  expect([listTexts(columns.at(0)), listTexts(columns.at(-1))]).toEqual([
    ['Red Rambler', '1965 Rambler Classic', '4 parts · 25% installed'],
    ['Next milestone', 'First start', 'Mar 14, 2027'],
  ]);
});

test('the empty widget says what to do', async () => {
  expect(listTexts(await drawWidget(EMPTY_WIDGET_CONTENT, MEDIUM))).toEqual([
    'No active build',
    'Open a build in Fendertag to see it here.',
  ]);
});

test('a tap opens the deep link of the project', async () => {
  expect(getTapUrl(await drawWidget(CONTENT, SMALL))).toBe('fendertag://project/rambler');
});

test.each([
  ['light', '#6C2BD9'],
  ['dark', '#2A2050'],
])('the %s widget has the background %s', async (colorScheme, expectedColor) => {
  expect(getBackground(await drawWidget(CONTENT, SMALL, colorScheme))).toBe(expectedColor);
});

if (Platform.OS === 'ios') {
  test('the placeholder renders without props', () => {
    expect(listTexts(evaluateIosLayout({}, { widgetFamily: 'systemSmall' }))).toEqual(['Fendertag']);
  });

  test('the widget draws its own background on iOS 16', () => {
    const root = evaluateIosLayout({ content: CONTENT, theme: widgetTheme }, { widgetFamily: 'systemSmall' });

    expect(findIosModifier(root, 'background').style.color).toBe('#6C2BD9');
  });
} else {
  test('a widget placed while the app is closed shows the last content', async () => {
    await deviceHomeWidget.update({ content: CONTENT, theme: widgetTheme });

    expect(listTexts(await placeAndroidWidget())).toContain('Red Rambler');
  });

  test('a widget placed before the first launch shows the empty state', async () => {
    expect(listTexts(await placeAndroidWidget())).toContain('No active build');
  });
}
