import { useRef } from 'react';

/** Wraps an async press handler so that it ignores calls while an earlier call is pending. */
export const useExclusiveHandler = (handler) => {
  const isPending = useRef(false);

  return async (...args) => {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await handler(...args);
    } finally {
      isPending.current = false;
    }
  };
};
