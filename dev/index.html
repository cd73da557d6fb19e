<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Inkroute</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Manrope-Medium;
        src: url('/src/assets/fonts/Manrope-Medium.ttf');
      }
      @font-face {
        font-family: Manrope-Bold;
        src: url('/src/assets/fonts/Manrope-Bold.ttf');
      }
      @font-face {
        font-family: Manrope-ExtraBold;
        src: url('/src/assets/fonts/Manrope-ExtraBold.ttf');
      }
      @font-face {
        font-family: MaterialIcons-Regular;
        src: url('/node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #dde4df;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      /* On a phone, a multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // `?dev=false` loads the optimized bundle, which the tests and benchmarks use.
      const isDevelopment = new URLSearchParams(location.search).get('dev') !== 'false';
      const script = document.createElement('script');
      script.src = `/dev/main.bundle?platform=web&minify=false&dev=${isDevelopment}`;
      document.body.append(script);
    </script>
  </body>
</html>
