import { memo, type ComponentProps, type ReactNode } from 'react';
import type { PriceItem } from '../../database/price-item-repository';
import { PagedList } from '../../ui/paged-list';

/** Renders again only for new results, and not for each keystroke, while `renderRow` keeps its identity. */
export const PriceItemList = memo(
  function PriceItemList(props: ComponentProps<typeof PagedList<PriceItem>>): ReactNode {
    // A new list starts at the top and first renders one screen of rows instead of its whole window.
    return <PagedList key={props.query.data?.[0]?.id} {...props} />;
  },
  (previous, next) =>
    Boolean(next.query.data?.length) &&
    previous.query.data === next.query.data &&
    previous.query.isError === next.query.isError &&
    previous.renderRow === next.renderRow &&
    (previous.query.hasNextPage || !next.query.hasNextPage),
);
