import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { ProgressSheet } from '../../components/ProgressSheet';
import { DeletedState, QueryView } from '../../components/QueryView';
import { ReportOptionFields } from '../../components/report/ReportOptionFields';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ExportPartsSection } from '../../components/spreadsheet/ExportPartsSection';
import { getDefaultPaperSize } from '../../domain/paper';
import { exceedsRowLimit, REPORT_SECTIONS, type ReportOptions } from '../../domain/report';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useRecord } from '../../hooks/useRecord';
import { useReportCounts, useReportWriter } from '../../hooks/useReport';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeTypes';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { projectId } = route.params;
  const { locale } = useServices();
  const query = combineQueries(useRecord('project', projectId), useReportCounts(projectId));
  const { createReport, progress, cancelOperation } = useReportWriter(projectId);
  const [options, setOptions] = useState<ReportOptions>({
    sections: REPORT_SECTIONS,
    paperSize: getDefaultPaperSize(locale.regionCode),
    hideMoney: false,
  });

  async function previewReport() {
    const result = await createReport(options);
    if (result.ok) navigation.navigate('ReportPreview', result.value);
  }

  return (
    <Screen title="Export">
      <QueryView query={query}>
        {([project, counts]) =>
          project ? (
            <>
              <ScrollContent>
                <ExportPartsSection project={project} />
                <SectionHeader title="Build report" caption="PDF" />
                <ReportOptionFields
                  options={options}
                  counts={counts}
                  onChange={(changes) => setOptions({ ...options, ...changes })}
                />
              </ScrollContent>
              <BottomBar
                primaryAction={{
                  label: 'Preview report',
                  icon: 'document-text-outline',
                  disabled: exceedsRowLimit(options.sections, counts),
                  onPress: previewReport,
                }}
              />
            </>
          ) : (
            <DeletedState recordLabel="build" />
          )
        }
      </QueryView>
      {progress && <ProgressSheet title="Making the report" progress={progress} onCancel={cancelOperation} />}
    </Screen>
  );
}
