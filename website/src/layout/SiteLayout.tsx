import { useEffect, useRef, type ReactElement } from 'react';
import { Outlet, useLocation, useNavigation } from 'react-router';

import { Header } from './Header';
import styles from './SiteLayout.module.css';
import { Button } from '../components/Button';

export function SiteLayout(): ReactElement {
  const { pathname } = useLocation();
  const isLoadingPage = useNavigation().state === 'loading';
  const mainRef = useRef<HTMLElement>(null);
  const previousPathnameRef = useRef(pathname);

  // A client-side navigation does not move the focus, so the next Tab would start from the old page.
  useEffect(() => {
    if (pathname === previousPathnameRef.current) return;
    previousPathnameRef.current = pathname;
    if (!mainRef.current?.contains(document.activeElement)) {
      mainRef.current?.focus({ preventScroll: true });
    }
  }, [pathname]);

  return (
    <div className={styles.layout}>
      <header className={styles.header}>
        <Button className={styles.skipButton} onClick={() => mainRef.current?.focus()}>
          Skip to content
        </Button>
        <Header />
        {isLoadingPage && <div className={styles.loadingBar} />}
      </header>
      <main ref={mainRef} tabIndex={-1} className={styles.main}>
        <Outlet />
      </main>
    </div>
  );
}
