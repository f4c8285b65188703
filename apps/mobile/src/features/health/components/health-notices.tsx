import { ImportNotice } from "./import-notice";
import { SampleNotice } from "./sample-notice";
import { WithheldNotice } from "./withheld-notice";

/** Usually nothing. Each notice is a direct child of the caller, so it takes the caller's gap. */
export function HealthNotices() {
  return (
    <>
      <WithheldNotice />
      <SampleNotice />
      <ImportNotice />
    </>
  );
}
