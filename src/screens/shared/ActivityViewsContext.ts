import {createContext, useContext} from 'react';
import type {ActivityViews} from '../../device/views';

export const ActivityViewsContext = createContext<ActivityViews | null>(null);

export function useActivityViews(): ActivityViews {
  const views = useContext(ActivityViewsContext);
  if (!views) {
    throw new Error('useActivityViews was called outside the App root');
  }
  return views;
}
