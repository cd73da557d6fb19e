package ranking

import (
	_ "embed"
	"encoding/json"
	"fmt"
)

//go:embed weights.json
var encodedWeights []byte

// TrainedModel has the weights that dev/train wrote to weights.json.
var TrainedModel = mustDecodeModel(encodedWeights)

func mustDecodeModel(encoded []byte) Model {
	var model Model
	if err := json.Unmarshal(encoded, &model); err != nil {
		panic(fmt.Errorf("decode weights.json: %w", err))
	}
	return model
}
