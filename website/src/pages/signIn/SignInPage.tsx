import { SIGN_IN_TEXT } from '@silkfold/core/account/signInText';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { PRIVACY_PROMISE } from '@silkfold/core/content/privacy';
import { BRAND_TAGLINE } from '@silkfold/core/theme/brandMark';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { ScarfMosaic } from './ScarfMosaic';
import { SignInForm } from './SignInForm';
import styles from './SignInPage.module.css';
import { Logo } from '../../components/Logo';
import { DocumentTitle } from '../../components/Page';
import { useSignInStore } from '../../hooks/useStores';

export function SignInPage(): ReactElement {
  const isCodeSent = useSignInStore((state) => state.email !== null);
  return (
    <div className={styles.page}>
      <DocumentTitle title={ACTION_LABELS.signIn} />
      <div className={styles.panel}>
        <header>
          <Logo />
        </header>
        <main className={styles.main}>
          <h1 className={styles.title}>{isCodeSent ? SIGN_IN_TEXT.codeTitle : BRAND_TAGLINE}</h1>
          {!isCodeSent && (
            <p className={styles.introduction}>
              Sign in to see your collection on a larger screen. Use the same email address as in
              the app, and both stay in step, photographs included.
            </p>
          )}
          <SignInForm />
        </main>
        <footer className={styles.footer}>
          <p>{PRIVACY_PROMISE}</p>
          <div className={styles.links}>
            <Link to="/privacy">Privacy</Link>
            <Link to="/delete-account">Delete an account</Link>
          </div>
        </footer>
      </div>
      <ScarfMosaic />
    </div>
  );
}
