import type { WidgetContent } from '../../src/domain/widgetContent';
import type { HomeWidget, WidgetProps } from '../../src/services/homeWidget';

export class FakeHomeWidget implements HomeWidget {
  content: WidgetContent | null = null;

  update = jest.fn(async ({ content }: WidgetProps) => {
    this.content = content;
  });
}
