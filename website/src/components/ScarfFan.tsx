import type { ReactElement } from 'react';

import styles from './ScarfFan.module.css';
import starChartUrl from '../assets/carte-du-ciel.webp';
import peonyUrl from '../assets/coeur-de-pivoine.webp';
import fansUrl from '../assets/eventails-de-minuit.webp';
import peacockUrl from '../assets/la-parade-du-paon.webp';
import tasselsUrl from '../assets/le-bal-des-passementiers.webp';
import carpUrl from '../assets/le-bassin-aux-carpes.webp';

const IMAGE_URLS = {
  welcome: [peonyUrl, starChartUrl, carpUrl],
  premium: [peacockUrl, fansUrl, tasselsUrl],
};

/** A decorative illustration of three overlapping scarves. */
export function ScarfFan({ variant }: { variant: keyof typeof IMAGE_URLS }): ReactElement {
  return (
    <div className={styles.fan}>
      {IMAGE_URLS[variant].map((url) => (
        <img key={url} src={url} alt="" />
      ))}
    </div>
  );
}
