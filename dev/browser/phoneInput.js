// Inputs draw their own focus state. A covered screen keeps its layout, as on a phone, or its list loses its position.
const STYLESHEET = `
  input, textarea { outline: none }
  select { padding: 0 10px }
  button { text-align: start }
  [aria-hidden=true][style*='display: none'] { display: flex !important; visibility: hidden }
`;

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

  const style = document.createElement('style');
  style.textContent = STYLESHEET;
  document.head.append(style);
};
