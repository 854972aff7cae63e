import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  MouseSensor,
  TouchSensor,
  useSensor,
  useSensors,
  type Announcements,
  type Over,
} from '@dnd-kit/core';
import { SortableContext, sortableKeyboardCoordinates, useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { getRemainingPhotoCount } from '@silkfold/core/editor/editorSession';
import { formatPhotoLabel, formatRemovePhotoLabel } from '@silkfold/core/editor/editorText';
import { clsx } from 'clsx';
import { add, close } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import styles from './ThumbnailStrip.module.css';
import type { EditorProps } from './useEditorForm';
import { Icon } from '../../components/Icon';
import { ScarfImage } from '../../components/ScarfImage';
import { Spinner } from '../../components/Spinner';

// Below these thresholds, a click selects the photo and a touch scrolls the page.
const MOUSE_OPTIONS = { activationConstraint: { distance: 5 } };
const TOUCH_OPTIONS = { activationConstraint: { delay: 200, tolerance: 8 } };
const KEYBOARD_OPTIONS = { coordinateGetter: sortableKeyboardCoordinates };

interface ThumbnailStripProps extends EditorProps {
  selectedIndex: number;
  onSelect: (photoId: string) => void;
  onAdd: () => void;
}

/** The photos in order, sortable by mouse, touch and keyboard. */
export function ThumbnailStrip({
  editor,
  selectedIndex,
  onSelect,
  onAdd,
}: ThumbnailStripProps): ReactElement {
  const { session, movePhoto, removePhoto } = useStore(editor);
  const { scarfId, photos, pendingPhotos } = session;
  const sensors = useSensors(
    useSensor(MouseSensor, MOUSE_OPTIONS),
    useSensor(TouchSensor, TOUCH_OPTIONS),
    useSensor(KeyboardSensor, KEYBOARD_OPTIONS),
  );

  const getIndex = (over: Over): number => photos.findIndex(({ id }) => id === over.id);
  const announcements: Announcements = {
    onDragStart: () => 'Photo picked up.',
    onDragOver: ({ over }) =>
      over ? `Position ${getIndex(over) + 1} of ${photos.length}.` : undefined,
    onDragEnd: ({ over }) => (over ? `Dropped as ${formatPhotoLabel(getIndex(over))}.` : undefined),
    onDragCancel: () => 'The order is unchanged.',
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{ announcements }}
      onDragEnd={({ active, over }) => over && movePhoto(String(active.id), getIndex(over))}
    >
      <ul className={styles.strip}>
        <SortableContext items={photos}>
          {photos.map((photo, index) => (
            <SortableThumbnail
              key={photo.id}
              id={photo.id}
              isSelected={index === selectedIndex}
              onSelect={() => onSelect(photo.id)}
              onRemove={() => removePhoto(photo.id)}
            >
              <ScarfImage scarfId={scarfId} photo={photo} />
            </SortableThumbnail>
          ))}
        </SortableContext>
        {pendingPhotos.map(({ id }) => (
          <li key={id} aria-hidden className={styles.pending}>
            <Spinner />
          </li>
        ))}
        {getRemainingPhotoCount(session) > 0 && (
          <li>
            <button
              type="button"
              aria-label="Add photos"
              className={styles.addButton}
              onClick={onAdd}
            >
              <Icon icon={add} size={22} />
              Add
            </button>
          </li>
        )}
      </ul>
    </DndContext>
  );
}

interface SortableThumbnailProps {
  id: string;
  isSelected: boolean;
  onSelect: () => void;
  onRemove: () => void;
  children: ReactNode;
}

function SortableThumbnail({
  id,
  isSelected,
  onSelect,
  onRemove,
  children,
}: SortableThumbnailProps): ReactElement {
  const {
    index,
    attributes,
    listeners,
    transform,
    transition,
    isDragging,
    setNodeRef,
    setActivatorNodeRef,
  } = useSortable({ id });
  return (
    <li
      ref={setNodeRef}
      className={clsx(styles.item, isDragging && styles.dragging)}
      style={{ transform: CSS.Translate.toString(transform), transition }}
    >
      <button
        ref={setActivatorNodeRef}
        type="button"
        aria-label={formatPhotoLabel(index)}
        className={clsx(styles.thumbnail, isSelected && styles.selected)}
        onClick={onSelect}
        onFocus={onSelect}
        {...attributes}
        {...listeners}
      >
        {children}
        {index === 0 && <span className={styles.coverBadge}>Cover</span>}
      </button>
      <button
        type="button"
        aria-label={formatRemovePhotoLabel(index)}
        className={styles.removeButton}
        onClick={onRemove}
      >
        <Icon icon={close} size={16} />
      </button>
    </li>
  );
}
