import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useSession } from '../context/SessionContext';
import { openReportEditor } from '../services/reports/reportEditor';

/** Opens one editor for the calling screen. `reopenEditor` replaces it with the latest text. */
export function useReportEditor(caseId: string) {
  const session = useSession();
  const screenId = useId();
  const { data: editor, refetch } = useQuery({
    queryKey: ['reportEditor', screenId, caseId],
    queryFn: () => openReportEditor(session, caseId),
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    throwOnError: true,
  });
  useEffect(() => editor?.start(), [editor]);

  async function reopenEditor(): Promise<void> {
    if (await editor?.saveNow()) {
      await refetch();
    }
  }

  return { editor, reopenEditor };
}
