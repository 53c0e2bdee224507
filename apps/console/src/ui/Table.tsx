import type { ReactNode } from 'react';

export function Table({ headers, children }: { headers: ReactNode[]; children: ReactNode }) {
  return (
    <div className="relative overflow-x-auto">
      <table className="w-full text-left [&_:is(td,th)]:px-2 [&_td]:border-t [&_td]:py-2.5">
        <thead>
          <tr>
            {headers.map((header, index) => (
              <th key={index} scope="col" className="label py-2 whitespace-nowrap text-dim">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
