import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';

type Layers = [ids: string[], setIds: Dispatch<SetStateAction<string[]>>];

const LayersContext = createContext<Layers>([[], () => undefined]);

/** Keeps the open sheets and dialogs in the order in which they cover each other. */
export function LayersProvider({ children }: { children: ReactNode }): ReactNode {
  const layers = useState<string[]>([]);
  return <LayersContext value={layers}>{children}</LayersContext>;
}

export function useIsPageCovered(): boolean {
  const [ids] = use(LayersContext);
  return ids.length > 0;
}

/** Puts a layer on top for as long as the caller is mounted. */
export function useLayer(): { isCovered: boolean } {
  const id = useId();
  const [ids, setIds] = use(LayersContext);

  useEffect(() => {
    setIds((others) => [...others, id]);
    return () => setIds((all) => all.filter((other) => other !== id));
  }, [id, setIds]);

  return { isCovered: ids.slice(0, -1).includes(id) };
}
