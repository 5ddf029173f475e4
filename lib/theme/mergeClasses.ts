import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// `font-semibold` and its siblings select a family here, so they conflict with `font-display`.
const resolveConflicts = extendTailwindMerge({
  extend: {
    conflictingClassGroups: { 'font-family': ['font-weight'], 'font-weight': ['font-family'] },
  },
});

/** Joins class names; of two classes that set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return resolveConflicts(clsx(classes));
}
