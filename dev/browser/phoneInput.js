let isDragging = false;

const setDragging = (value) => {
  isDragging = value;
};

/** Without these, a lifted row of react-native-draggable-flatlist does not follow the pointer in a browser. */
export const dragListProps = {
  enabled: false,
  activationDistance: 0,
  // react-native-web dismisses on every scroll event, including the one that focusing an input causes.
  keyboardDismissMode: 'none',
  onDragBegin: () => setDragging(true),
  onRelease: () => setDragging(false),
};

const backListeners = [];

/** Escape stands in for Android's Back button. */
export const addBackListener = (onBack) => {
  backListeners.push(onBack);
  return () => backListeners.splice(backListeners.indexOf(onBack), 1);
};

export const emulatePhoneInput = () => {
  document.addEventListener('touchmove', (event) => isDragging && event.cancelable && event.preventDefault(), {
    passive: false,
  });
  document.addEventListener('touchend', () => setDragging(false));
  document.addEventListener('keydown', (event) => event.key === 'Escape' && backListeners.at(-1)?.(), {
    capture: true,
  });

  // On a phone, tapping a control does not blur the input. A blur would remove a suggestion before its click arrives.
  const controlSelector = 'button, [role=radio], [role=checkbox], [role=switch]';
  document.addEventListener('mousedown', (event) => event.target.closest(controlSelector) && event.preventDefault());

  // Inputs draw their own focus state.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none } select { padding: 0 10px } button { text-align: start }';
  document.head.append(style);
};
