import { listPageLinks } from "@/utils/reader/pageLinks";

const PAGE_TEXT = {
  text: "See Engine Fire",
  boxes: [0.1, 0.5, 0.2, 0.52, 0.25, 0.5, 0.4, 0.52, 0.45, 0.5, 0.6, 0.52],
};
const LINK = { box: [0.24, 0.5, 0.61, 0.52], page: 9, top: 0 };

test("listPageLinks names a link by the words in its box", () => {
  expect(listPageLinks({ ...PAGE_TEXT, links: [LINK] }, 0.1)[0].text).toBe("Engine Fire");
});

test("listPageLinks expands a touch box no further than halfway to the next link", () => {
  const nextLink = { ...LINK, box: [0.24, 0.53, 0.61, 0.55] };
  const [{ touchBox }] = listPageLinks({ ...PAGE_TEXT, links: [LINK, nextLink] }, 0.1);
  expect(touchBox).toEqual([0.24, expect.closeTo(0.46, 5), 0.61, expect.closeTo(0.525, 5)]);
});
