import { PRIVACY_PROMISE, PRIVACY_SECTIONS } from '@silkfold/core/content/privacy';
import {
  archiveOutline,
  desktopOutline,
  eyeOffOutline,
  locationOutline,
  phonePortraitOutline,
  syncOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Card } from '../../components/Card';
import { FeatureList } from '../../components/FeatureList';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';

const ICON_BY_NAME = {
  'phone-portrait-outline': phonePortraitOutline,
  'sync-outline': syncOutline,
  'location-outline': locationOutline,
  'archive-outline': archiveOutline,
};

const GENERAL_SECTIONS = PRIVACY_SECTIONS.map((section) => ({
  ...section,
  icon: ICON_BY_NAME[section.icon],
}));

const WEBSITE_SECTIONS = [
  {
    icon: desktopOutline,
    title: 'A copy in this browser',
    text: 'While you are signed in, this browser keeps a copy of your collection so that it opens at once. Signing out removes it.',
  },
  {
    icon: eyeOffOutline,
    title: 'Nobody looking on',
    text: 'This website sets no cookies, has no analytics and loads no fonts or scripts from anyone else.',
  },
];

export function PrivacyPage(): ReactElement {
  return (
    <Page title="Privacy" description={PRIVACY_PROMISE} width="narrow">
      <Card title="Your collection is yours">
        <FeatureList features={GENERAL_SECTIONS} />
      </Card>
      <Card title="On this website">
        <FeatureList features={WEBSITE_SECTIONS} />
      </Card>
      <Notice>
        You can <Link to="/delete-account">delete your account</Link>, and everything that we hold
        for it, at any time.
      </Notice>
    </Page>
  );
}
