from training.admin import attempts, courses, parts

__all__ = ["attempts", "courses", "parts"]
