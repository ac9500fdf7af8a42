import type { RunView } from '@lamppost/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useRunMenu } from '@/src/feed/useRunMenu';

interface RunMenuButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'style'> {
  run: RunView;
  onDeleted?: () => void;
}

export function RunMenuButton({ run, onDeleted, ...look }: RunMenuButtonProps): ReactNode {
  const openMenu = useRunMenu(run, onDeleted);
  return <IconButton icon={Ellipsis} label="Run options" onPress={openMenu} {...look} />;
}
