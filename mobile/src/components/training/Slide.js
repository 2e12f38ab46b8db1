// One slide of a lesson: its title, and its content by kind.
import { RichText } from "@/components/content/RichText";
import { CheckSlide } from "@/components/training/CheckSlide";
import { GallerySlide } from "@/components/training/GallerySlide";
import { VideoSlide } from "@/components/training/VideoSlide";
import { Text } from "@/components/ui";

const CONTENT_BY_KIND = {
  text: ({ content }) => <RichText html={content.html} />,
  image: ({ course, content }) => <GallerySlide course={course} images={[content]} />,
  gallery: ({ course, content }) => <GallerySlide course={course} images={content.images} />,
  video: VideoSlide,
  check: CheckSlide,
};

export function Slide({ slide: { kind, title, content }, ...props }) {
  const Content = CONTENT_BY_KIND[kind];
  return (
    <>
      {title ? (
        <Text role="heading" variant="figure">
          {title}
        </Text>
      ) : null}
      <Content content={content} {...props} />
    </>
  );
}
