import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { useImportMutation, type ImportResource, type ImportResult } from '@/api/imports';
import { useToast } from '@/components/feedback/useToast';
import { useDeviceServices } from '@/device';

export interface ImportFlow {
  fileName: string | undefined;
  isChecking: boolean;
  isApplying: boolean;
  /** The dry run's result, or the errors that the real run found after it. */
  preview: ImportResult | undefined;
  appliedResult: ImportResult | undefined;
  failure: { message: string; retry?: () => void } | undefined;
  pickFile: () => Promise<void>;
  applyImport: () => void;
}

/** Returns the reason if the file itself was refused, so that a retry cannot succeed. */
function getFileRefusal(error: Error): string | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.fields.file) return error.fields.file;
  if (error.status !== 413) return undefined;
  return 'This file is larger than 5 MB. Split it and import each part.';
}

export function useImportFlow(resource: ImportResource): ImportFlow {
  const { files, playHaptic } = useDeviceServices();
  const showToast = useToast();
  const dryRun = useImportMutation(resource, { dryRun: true });
  const realRun = useImportMutation(resource, { dryRun: false });
  const file = dryRun.variables;

  async function pickFile(): Promise<void> {
    const pickedFile = await files
      .pickSpreadsheet()
      .catch(() => showToast('Couldn’t open that file', 'danger'));
    if (!pickedFile) return;
    realRun.reset();
    dryRun.mutate(pickedFile);
  }

  function applyImport(): void {
    if (!file) return;
    realRun.mutate(file, {
      onSuccess: ({ errorCount }) => playHaptic(errorCount > 0 ? 'error' : 'success'),
    });
  }

  function describeFailure(): ImportFlow['failure'] {
    if (realRun.error) return { message: getErrorMessage(realRun.error) };
    if (!dryRun.error || !file) return undefined;
    const refusal = getFileRefusal(dryRun.error);
    if (refusal) return { message: refusal };
    return { message: getErrorMessage(dryRun.error), retry: () => dryRun.mutate(file) };
  }

  return {
    fileName: file?.fileName,
    isChecking: dryRun.isPending,
    isApplying: realRun.isPending,
    preview: realRun.data ?? dryRun.data,
    appliedResult: realRun.data?.errorCount === 0 ? realRun.data : undefined,
    failure: describeFailure(),
    pickFile,
    applyImport,
  };
}
