import { router } from 'expo-router';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { IconProps } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/MenuRow';
import { useBlock } from '@/hooks/queries/blocks';
import type { UserSummary } from '@/services/api/generated';
import { BanIcon, EllipsisIcon, FlagIcon, UserIcon } from '@/theme/icons';

type Target = { user: UserSummary; reviewId?: string; isBlocked?: boolean };

/** The button and action sheet for reporting and blocking. */
export function ModerationMenu({
  size,
  color,
  ...target
}: Target & Pick<IconProps, 'size' | 'color'>) {
  // The sheet keeps the target it was opened for, even if the list reuses this row meanwhile.
  const [sheet, setSheet] = useState<{ target: Target; visible: boolean }>();
  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        size={size}
        color={color}
        label={`More options for ${target.user.handle}`}
        onPress={() => setSheet({ target, visible: true })}
      />
      {sheet && (
        <ModerationSheet {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />
      )}
    </>
  );
}

function ModerationSheet({
  target,
  visible,
  onClose,
}: {
  target: Target;
  visible: boolean;
  onClose: () => void;
}) {
  const { user, reviewId, isBlocked } = target;
  const { confirmBlock } = useBlock(user);

  function openReport(logId?: string) {
    router.navigate({ pathname: '/report', params: { userId: user.id, logId } });
  }

  const actions: MenuItem[] = [];
  if (reviewId)
    actions.push({ icon: FlagIcon, title: 'Report review', onPress: () => openReport(reviewId) });
  actions.push({ icon: UserIcon, title: `Report ${user.handle}`, onPress: () => openReport() });
  if (!isBlocked)
    actions.push({
      icon: BanIcon,
      title: `Block ${user.handle}`,
      destructive: true,
      onPress: confirmBlock,
    });

  return (
    <ActionSheet visible={visible} title={user.display_name} actions={actions} onClose={onClose} />
  );
}
