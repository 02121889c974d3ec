import isEqual from 'fast-deep-equal';
import {useMemo, useRef, useState} from 'react';
import type {BackgroundType, Theme} from '../../domain/theme';
import type {ThemeBackground, ThemeEdits} from '../../domain/themes/themeEdits';
import {useDynamicTheme} from '../../services/themes/useDynamicTheme';

export interface ThemeDraft {
  /** The theme without the edits. */
  original: Theme;
  /** The theme with the edits. It exists in memory only. */
  theme: Theme;
  hasEdits: boolean;
  edit(edits: ThemeEdits): void;
  /** Replaces the original and keeps the edits. */
  setOriginal(original: Theme): void;
  clearEdits(): void;
  /** The background that the draft last had of this type, so that trying another loses nothing. */
  findPreviousBackground(bgType: BackgroundType): ThemeBackground | undefined;
}

export function useThemeDraft(getInitialTheme: () => Theme): ThemeDraft {
  const dynamicTheme = useDynamicTheme();
  const [openedTheme, setOriginal] = useState(getInitialTheme);
  const [edits, setEdits] = useState<ThemeEdits>({});
  const previousBackgrounds = useRef(new Map<BackgroundType, ThemeBackground>());

  const original = openedTheme.dynamic ? dynamicTheme : openedTheme;
  const theme = useMemo(() => ({...original, ...edits}), [original, edits]);

  function edit(newEdits: ThemeEdits) {
    const {bgType, bgColors, bgImageUri} = theme;
    previousBackgrounds.current.set(bgType, {bgType, bgColors, bgImageUri});
    setEdits(current => ({...current, ...newEdits}));
  }

  return {
    original,
    theme,
    hasEdits: !isEqual(theme, original),
    edit,
    setOriginal,
    clearEdits: () => setEdits({}),
    findPreviousBackground: bgType => previousBackgrounds.current.get(bgType),
  };
}
