import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { useServices } from '../../../context/AppContext';
import type { PermissionStates } from '../../../services/editor/editorServices';

const SOURCE_TEXTS = [
  { source: 'camera', icon: 'camera-outline', noun: 'the camera', verb: 'take' },
  { source: 'library', icon: 'images-outline', noun: 'your photos', verb: 'choose' },
] as const;

/** Explains a denied permission, followed by `children`. It renders nothing while both are allowed. */
export function PermissionNotice({
  permissions,
  children,
}: {
  permissions: PermissionStates;
  children: ReactNode;
}): ReactNode {
  const { photoPermissions } = useServices();
  const deniedTexts = SOURCE_TEXTS.filter(({ source }) => permissions[source] !== 'allowed');
  if (deniedTexts.length === 0) return null;

  const nouns = deniedTexts.map(({ noun }) => noun).join(' or ');
  const verbs = deniedTexts.map(({ verb }) => verb).join(' or ');
  return (
    <>
      <Notice
        tone="warning"
        icon={deniedTexts[0]?.icon}
        title={`Silkfold can’t use ${nouns}`}
        message={`Allow access in Settings to ${verbs} a photograph. You can still save this scarf without one.`}
        action={{ label: 'Open Settings', onPress: photoPermissions.openSettings }}
      />
      {children}
    </>
  );
}
