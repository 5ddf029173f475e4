import { useShowError } from '@/components/layout/useShowError';
import { useToast } from '@/components/ui/toast';
import { type CsvSelection, exportCsv } from '@/lib/export/exportCsv';
import { type FileTask, useFileTask } from '@/lib/hooks/export/useFileTask';

/** Exports `selection` and reports an empty or failed export in a toast. */
export function useCsvExport(selection: CsvSelection): FileTask {
  const showToast = useToast();
  const showError = useShowError();
  return useFileTask((services, options) => exportCsv(services, { ...selection, ...options }), {
    onSuccess: (result) => {
      if (result === 'no_reps') showToast('Nothing to export', 'info');
    },
    onError: showError,
  });
}
