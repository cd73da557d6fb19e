package document

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"io"

	"github.com/disintegration/imaging"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

const (
	// maxPixelCount admits a 48-megapixel photo.
	maxPixelCount = 50_000_000
	maxImageSide  = 20_000
)

// readImage checks the dimensions in the header of a JPEG or PNG before it decodes any pixel.
func (r *Reader) readImage(ctx context.Context, content io.Reader) (string, error) {
	encoded, err := io.ReadAll(content)
	if err != nil {
		return "", fmt.Errorf("receive image: %w", err)
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(encoded))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return "", apperror.New(api.ErrorCodeFileCorrupt, "the image header cannot be decoded")
	}
	if max(header.Width, header.Height) > maxImageSide || header.Width*header.Height > maxPixelCount {
		return "", apperror.New(api.ErrorCodeImageTooLarge,
			"the image is %d by %d pixels, expected at most %d pixels and %d on a side", header.Width, header.Height, maxPixelCount, maxImageSide)
	}
	if err := r.slots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait to read image: %w", err)
	}
	defer r.slots.Release(1)

	sourceImage, err := imaging.Decode(bytes.NewReader(encoded), imaging.AutoOrientation(true))
	if err != nil {
		return "", apperror.New(api.ErrorCodeFileCorrupt, "the image cannot be decoded")
	}
	return recognizeText(ctx, sourceImage)
}
