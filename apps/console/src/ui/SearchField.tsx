import { isSearchable } from '@jabstep/shared';
import { Search } from 'lucide-react';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  label: string;
  /** Receives `undefined` while the text is too short to search. Must be a stable function. */
  onSearch: (query: string | undefined) => void;
}

export function SearchField({ label, onSearch }: SearchFieldProps) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(isSearchable(text) ? text : undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <div className="relative flex items-center">
      <Search size={18} className="pointer-events-none absolute left-4 text-dim" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={(event) => setText(event.target.value)}
        // Enter would submit an enclosing form.
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        className="h-12 w-full border-l-rail border-action bg-raised pr-3 pl-11 placeholder:text-dim"
      />
    </div>
  );
}
