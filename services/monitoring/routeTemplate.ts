const ORIGIN_AND_QUERY_PATTERN = /^https?:\/\/[^/]*|[?#].*$/g;
const LITERAL_SEGMENT_PATTERN = /^[a-z-]*$/;

/** The path of `url` without its parameters, as in "/invitations/{parameter}/open". */
export function getRouteTemplate(url: string): string {
  return url
    .replace(ORIGIN_AND_QUERY_PATTERN, "")
    .split("/")
    .map((segment, index, segments) => {
      // An invitation code can consist of letters alone.
      const isLiteral =
        LITERAL_SEGMENT_PATTERN.test(segment) && segments[index - 1] !== "invitations";
      return isLiteral ? segment : "{parameter}";
    })
    .join("/");
}
