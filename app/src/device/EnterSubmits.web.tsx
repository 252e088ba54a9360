import type { EnterSubmitsProps } from './EnterSubmits';

export function EnterSubmits({ onSubmit, children }: EnterSubmitsProps) {
  return (
    <form
      noValidate
      style={{ display: 'contents' }}
      onSubmit={(event) => {
        event.preventDefault();
        // React would pass it from a sheet's form on to the form that opened the sheet.
        event.stopPropagation();
        onSubmit();
      }}
    >
      {children}
      <button type="submit" hidden />
    </form>
  );
}
