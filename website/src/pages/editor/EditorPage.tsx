import { selectEditorTitle } from '@silkfold/core/editor/editorText';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { selectUnlockedEntry } from '@silkfold/core/store/queryStore';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useLocation, useParams } from 'react-router';
import { useStore } from 'zustand';

import { ActionBar } from './ActionBar';
import styles from './EditorPage.module.css';
import { ExitGuard } from './ExitGuard';
import { AcquisitionCard, DesignCard, NameCard, NotesCard } from './FieldCards';
import { PhotoPanel } from './PhotoPanel';
import { useEditorForm } from './useEditorForm';
import { Page } from '../../components/Page';
import { UnavailableScarf } from '../../components/UnavailableScarf';
import { useQueryStore } from '../../hooks/useStores';

export function EditorPage(): ReactElement {
  const { scarfId } = useParams();
  // A navigation to the same path, as by Add a scarf, ends the edit too and needs a new one.
  const { key } = useLocation();
  return scarfId ? (
    <ExistingScarfEditor key={key} scarfId={scarfId} />
  ) : (
    <ScarfEditor key={key} entry={null} />
  );
}

/** Keeps the entry that it first finds, so that the form stays open when a sync locks or deletes the scarf. */
function ExistingScarfEditor({ scarfId }: { scarfId: string }): ReactElement {
  const unlockedEntry = useQueryStore((state) => selectUnlockedEntry(state, scarfId));
  const [entry, setEntry] = useState(unlockedEntry);
  if (entry === null && unlockedEntry !== null) setEntry(unlockedEntry);
  return entry ? <ScarfEditor entry={entry} /> : <UnavailableScarf scarfId={scarfId} />;
}

function ScarfEditor({ entry }: { entry: ScarfEntry | null }): ReactElement {
  const { editor, form } = useEditorForm(entry);
  const title = useStore(editor, selectEditorTitle);
  const saveEdit = useStore(editor, (state) => state.saveEdit);
  return (
    <FormProvider {...form}>
      <form noValidate className={styles.form} onSubmit={form.handleSubmit(saveEdit)}>
        <Page title={title}>
          <div className={styles.columns}>
            <PhotoPanel editor={editor} />
            <div className={styles.cards}>
              <NameCard editor={editor} />
              <DesignCard />
              <AcquisitionCard />
              <NotesCard />
            </div>
          </div>
        </Page>
        <ActionBar editor={editor} />
      </form>
      <ExitGuard editor={editor} />
    </FormProvider>
  );
}
