from collections.abc import Callable
from pathlib import Path

import av

from dev.samples.illustrations import battery, winter
from dev.samples.illustrations.canvas import VIDEO_SIZE, Canvas

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[1] / "media"
FRAME_RATE = 24
DURATION_SECONDS = 8

DIAGRAMS = {
    "wing-airflow.png": winter.draw_wing_airflow,
    "critical-surfaces.png": winter.draw_critical_surfaces,
    "fluid-types.png": winter.draw_fluid_types,
    "holdover-timeline.png": winter.draw_holdover_timeline,
    "runway-codes.png": winter.draw_runway_codes,
    "thermal-runaway.png": battery.draw_runaway_curve,
    "drill-extinguish.png": battery.draw_extinguish_step,
    "drill-cool.png": battery.draw_cool_step,
    "drill-contain.png": battery.draw_contain_step,
}
VIDEOS = {"de-icing.mp4": winter.draw_deicing_frame, "cooling.mp4": battery.draw_cooling_frame}


def write_video(path: Path, draw_frame: Callable[[float], Canvas]) -> None:
    with av.open(path, "w", options={"movflags": "faststart"}) as container:
        stream = container.add_stream("h264", FRAME_RATE, {"crf": "26", "profile": "main"})
        stream.cctx.width, stream.cctx.height = VIDEO_SIZE
        stream.cctx.pix_fmt = "yuv420p"
        for index in range(DURATION_SECONDS * FRAME_RATE):
            frame = av.VideoFrame.from_image(draw_frame(index / FRAME_RATE).render_image())
            container.mux(stream.encode(frame))
        container.mux(stream.encode())


for file_name, draw_diagram in DIAGRAMS.items():
    draw_diagram().render_image().save(OUTPUT_DIRECTORY / file_name, optimize=True)
for file_name, draw_frame in VIDEOS.items():
    write_video(OUTPUT_DIRECTORY / file_name, draw_frame)
