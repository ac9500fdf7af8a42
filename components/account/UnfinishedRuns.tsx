import { countOf } from '@lamppost/core';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ErrorText } from '@/components/ui/ErrorText';
import { useUploadAll } from '@/src/account/useLooseEnds';
import { usePendingRuns } from '@/src/runs/usePendingRuns';
import { useStartRun } from '@/src/runs/useStartRun';

/** The runs that only this phone has, which no export holds and no cancellation brings back. */
export function UnfinishedRuns(): ReactNode {
  const { hasOpenRun, start } = useStartRun();
  const pending = usePendingRuns().length;
  const upload = useUploadAll();
  return (
    <>
      {hasOpenRun && (
        <Banner
          icon={Footprints}
          text="A run isn’t saved yet."
          action={{ label: 'Finish it', onPress: start }}
        />
      )}
      {pending > 0 && (
        <>
          <Banner
            icon={CloudUpload}
            text={
              upload.isPending
                ? `Uploading ${countOf(pending, 'run')}…`
                : `${countOf(pending, 'run isn’t', 'runs aren’t')} uploaded yet.`
            }
            action={
              upload.isPending ? undefined : { label: 'Upload now', onPress: () => upload.mutate() }
            }
          />
          <ErrorText error={upload.error} />
        </>
      )}
    </>
  );
}
