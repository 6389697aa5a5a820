<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Wakeline preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 24px;
        background: #101516;
      }
      iframe {
        width: 360px;
        height: 760px;
        border: 8px solid #000;
        border-radius: 28px;
      }
      #debug-panel {
        display: flex;
        width: 380px;
        height: 776px;
        overflow: hidden;
        border-radius: 16px;
      }
    </style>
  </head>
  <body>
    <iframe title="Wakeline" src="phone.html" allow="autoplay; microphone"></iframe>
    <div id="debug-panel"></div>
    <script type="module" src="./renderDebugPanel.tsx"></script>
  </body>
</html>
