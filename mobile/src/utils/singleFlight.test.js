import { createSingleFlight } from "@/utils/singleFlight";

test("requests during a run share one further run", async () => {
  const runTask = jest.fn(async () => {});
  const runs = createSingleFlight(runTask);

  await Promise.all([runs.request(), runs.request(), runs.request()]);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test("a rejected run does not cancel the next one", async () => {
  const runTask = jest
    .fn()
    .mockRejectedValueOnce(new Error("run failed"))
    .mockResolvedValue("done");
  const runs = createSingleFlight(runTask);

  const [first, second] = await Promise.allSettled([runs.request(), runs.request()]);

  expect([first.status, second.value]).toEqual(["rejected", "done"]);
});
