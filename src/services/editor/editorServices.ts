import type { PhotoEncoder, SourceImage } from '@silkfold/core/editor/importPhoto';
import type { ColorScheme } from '@silkfold/core/theme/tokens';
import type { ComponentType, Ref } from 'react';

export type PhotoSource = 'camera' | 'library';

/** `allowed` includes a permission that was never requested. The system prompts again when `denied`, but not when `blocked`. */
export type PermissionState = 'allowed' | 'denied' | 'blocked';

export type PermissionStates = Record<PhotoSource, PermissionState>;

export interface PhotoPermissions {
  /** Shows no prompt. */
  getStates(): Promise<PermissionStates>;
  /** Prompts if the system permits it, and returns whether the camera may be used. */
  requestCamera(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface PhotoLibrary {
  /** Returns no images when the user cancels. `maxCount` must be at least 1. */
  pickImages(maxCount: number): Promise<SourceImage[]>;
  /** Returns what was picked after Android had destroyed the activity. */
  getUndeliveredImages(): Promise<SourceImage[]>;
}

export type FlashMode = 'off' | 'auto' | 'on';

export interface ViewfinderHandle {
  takePicture(): Promise<SourceImage>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  flashMode: FlashMode;
  /** takePicture must not be called before this. */
  onReady: () => void;
  onError: () => void;
}

/** All dates are `YYYY-MM-DD`. */
export interface DatePickerOptions {
  date: string;
  minDate: string;
  maxDate: string;
  onChange: (date: string) => void;
}

export interface InlineCalendarProps extends DatePickerOptions {
  colorScheme: ColorScheme;
}

/** iOS shows a calendar inside the form, and Android a dialog above it. */
export type DatePicker =
  | { kind: 'inline'; Calendar: ComponentType<InlineCalendarProps> }
  | { kind: 'dialog'; openDialog: (options: DatePickerOptions) => void };

export interface EditorServices {
  photoPermissions: PhotoPermissions;
  photoLibrary: PhotoLibrary;
  photoEncoder: PhotoEncoder;
  /** The live camera image. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  datePicker: DatePicker;
}
