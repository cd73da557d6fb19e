// Command evaluate scores order import or the Assistant on a directory of labelled cases.
package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"inkroute.app/server/dev/evaluate/assistanteval"
	"inkroute.app/server/dev/evaluate/intakeeval"
)

var evaluators = map[string]func(ctx context.Context, directory string, output io.Writer) (float64, error){
	"intake":    intakeeval.Evaluate,
	"assistant": assistanteval.Evaluate,
}

func main() {
	if len(os.Args) != 3 || evaluators[os.Args[1]] == nil {
		fmt.Fprintln(os.Stderr, "usage: evaluate intake|assistant DIRECTORY")
		os.Exit(2)
	}
	accuracy, err := evaluators[os.Args[1]](context.Background(), os.Args[2], os.Stdout)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	fmt.Printf("accuracy: %.1f%%\n", 100*accuracy)
}
