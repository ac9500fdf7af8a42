import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';

export function MakeCardButton({ runId }: { runId: string }): ReactNode {
  return (
    <Button
      label="Run card"
      variant="outline"
      size="small"
      icon={ImagePlus}
      onPress={() => router.push(`/runs/${runId}/card`)}
    />
  );
}
