import { useNavigation } from '@react-navigation/native';
import { UNREADABLE_FILE_TEXT } from '@silkfold/core/import/fileErrorText';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/AppContext';
import { useToastStore } from '../../hooks/useStores';
import type { PickedFile } from '../../services/import/importServices';

interface FilePicker {
  /** True until the picker has copied the file, which takes a while for a large backup. */
  isPicking: boolean;
  pickFile: (openFile: (file: PickedFile) => void) => Promise<void>;
}

/** Deletes the copy of a picked file when another replaces it or the screen closes. */
export function useFilePicker(): FilePicker {
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const [isPicking, setIsPicking] = useState(false);
  const [pickedFile, setPickedFile] = useState<PickedFile | null>(null);

  useEffect(() => () => pickedFile?.deleteCopy(), [pickedFile]);

  async function pickFile(openFile: (file: PickedFile) => void): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    try {
      const file = await services.pickFile();
      if (file === null) return;
      // The user can leave the screen while Android copies a large file.
      if (!navigation.isFocused()) return file.deleteCopy();
      setPickedFile(file);
      openFile(file);
    } catch {
      showToast({ message: `${UNREADABLE_FILE_TEXT.title}. ${UNREADABLE_FILE_TEXT.message}` });
    } finally {
      setIsPicking(false);
    }
  }

  return { isPicking, pickFile };
}
