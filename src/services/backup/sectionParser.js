import clarinet from 'clarinet';
import { MAX_BACKUP_DEPTH, MAX_BACKUP_STRING_LENGTH } from '../../constants/limits';
import { InvalidBackupError } from '../../utils/errors';

clarinet.MAX_BUFFER_LENGTH = MAX_BACKUP_STRING_LENGTH;

const ROOT_DEPTH = 1;
const SECTION_DEPTH = 2;

/**
 * Parses a JSON object incrementally, holding at most one element of one member at a time.
 *
 * `onMember(name, value)` is called for each member of the root. An array or object is passed empty, and then
 * `onElement(name, value, key)` is called for each of its elements.
 */
export const createSectionParser = ({ onMember, onElement }) => {
  const parser = clarinet.parser();
  // One frame for each open container: `{ container, key }`.
  const stack = [];
  let isComplete = false;

  const addValue = (value) => {
    const frame = stack[stack.length - 1];
    if (!frame) throw new InvalidBackupError('restore.causes.notJson');
    if (stack.length === ROOT_DEPTH) onMember(frame.key, value);
    else if (stack.length === SECTION_DEPTH) onElement(stack[0].key, value, frame.key);
    else if (Array.isArray(frame.container)) frame.container.push(value);
    else if (frame.key !== '__proto__') frame.container[frame.key] = value;
  };

  const openContainer = (container, key) => {
    if (isComplete) throw new InvalidBackupError('restore.causes.notJson');
    if (!stack.length && Array.isArray(container)) throw new InvalidBackupError('restore.causes.wrongFormat');
    if (stack.length === MAX_BACKUP_DEPTH) throw new InvalidBackupError('restore.causes.tooDeep');
    if (stack.length === ROOT_DEPTH) addValue(container);
    stack.push({ container, key });
  };

  const closeContainer = () => {
    const { container } = stack.pop();
    if (stack.length >= SECTION_DEPTH) addValue(container);
    isComplete = !stack.length;
  };

  parser.onvalue = addValue;
  parser.onopenobject = (firstKey) => openContainer({}, firstKey);
  parser.onopenarray = () => openContainer([]);
  parser.oncloseobject = closeContainer;
  parser.onclosearray = closeContainer;
  parser.onkey = (key) => {
    stack[stack.length - 1].key = key;
  };
  parser.onerror = (error) => {
    throw new InvalidBackupError(
      error.message.startsWith('Max buffer') ? 'restore.causes.stringTooLong' : 'restore.causes.notJson',
    );
  };

  return {
    parseChunk: (text) => {
      // clarinet treats NUL as the end of the chunk, and would skip the rest of a zero-filled block without an error.
      if (text.includes('\0')) throw new InvalidBackupError('restore.causes.notJson');
      parser.write(text);
    },
    finishParsing: () => {
      if (!isComplete)
        throw new InvalidBackupError(stack.length ? 'restore.causes.truncated' : 'restore.causes.notJson');
      parser.close();
    },
  };
};
