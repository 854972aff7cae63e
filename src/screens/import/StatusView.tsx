import { StackActions, useNavigation } from '@react-navigation/native';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { TitledMessage } from '@silkfold/core/content/titledMessage';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ScarfIllustration } from '../../components/ScarfIllustration';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface StatusViewProps extends TitledMessage {
  /** Without one, the view shows the scarves that mark a success. */
  icon?: IconName;
  footer: ReactNode;
}

/** A step that is only a message: reading, a rejected file or a result. */
export function StatusView({ icon, title, message, footer }: StatusViewProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <CenteredContent footer={footer}>
      <EmptyState
        icon={icon}
        illustration={!icon && <ScarfIllustration variant="collection" />}
        title={title}
        message={message}
      />
    </CenteredContent>
  );
}

export function RejectedFileView({
  onChooseFile,
  ...text
}: TitledMessage & { onChooseFile: () => void }): ReactNode {
  return (
    <StatusView
      icon="alert-circle-outline"
      {...text}
      footer={<Button label={ACTION_LABELS.chooseAnotherFile} onPress={onChooseFile} />}
    />
  );
}

export function ViewCollectionButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={ACTION_LABELS.viewCollection}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Collection' }))}
    />
  );
}
