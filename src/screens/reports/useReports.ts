import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { components, paths } from '../../api/schema';
import { unwrapResponse } from '../../api/unwrapResponse';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useApiClient } from '../../services/session/useApiClient';

const REPORT_PATH = '/profiles/{profileId}/reports/{reportId}';

export type Report = components['schemas']['Report'];

type ReportBody = paths[typeof REPORT_PATH]['put']['requestBody']['content']['application/json'];

export type Reports = {
  query: UseQueryResult<Report[]>;
  saveReport: (reportId: string, body: ReportBody) => Promise<Report>;
  /** Downloads the PDF and opens the share sheet. */
  shareReport: (report: Report) => Promise<void>;
  deleteReport: (report: Report) => Promise<void>;
};

export function useReports(): Reports {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { sharing } = usePlatformServices();
  const { id: profileId, name } = useCurrentProfile();
  const getParams = (reportId: string) => ({ path: { profileId, reportId } });

  const queryKey = ['reports', profileId];
  const query = useQuery({
    queryKey,
    queryFn: async () => {
      const params = { path: { profileId } };
      return (await unwrapResponse(api.GET('/profiles/{profileId}/reports', { params }))).items;
    },
    staleTime: 0,
    refetchOnReconnect: true,
  });
  const reloadReports = () => void queryClient.invalidateQueries({ queryKey });

  function saveReport(reportId: string, body: ReportBody): Promise<Report> {
    const request = api.PUT(REPORT_PATH, { params: getParams(reportId), body });
    return unwrapResponse(request).finally(reloadReports);
  }

  async function shareReport({ id, from, to }: Report): Promise<void> {
    const content = await unwrapResponse(
      api.GET(`${REPORT_PATH}/file`, { params: getParams(id), parseAs: 'arrayBuffer' }),
    );
    await sharing.shareFile({
      name: translate('reports.fileName', { name, from, to }),
      mimeType: 'application/pdf',
      content: new Uint8Array(content),
    });
  }

  async function deleteReport({ id }: Report): Promise<void> {
    await unwrapResponse(api.DELETE(REPORT_PATH, { params: getParams(id) }));
    await query.refetch();
  }

  return { query, saveReport, shareReport, deleteReport };
}
