#!/bin/sh
# Draws sample-video.mp4 with ffmpeg alone: a moving gradient with grain, a title, and a few notes with their waveform.
set -eu
cd "$(dirname "$0")"

font=../../node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf
ffmpeg -v error -y -filter_complex "
  aevalsrc='0.4 * sin(2 * PI * t * (220 + 55 * mod(floor(2 * t), 5))) * exp(-4 * mod(2 * t, 1))':c=stereo:s=48000,
    asplit [sound][notes];
  [notes] showwaves=s=1088x200:r=30:mode=cline:draw=full:colors=#aeefe4 [wave];
  gradients=s=1280x720:r=30:c0=#00463f:c1=#1f8a7d:c2=#2b4a57:n=3:seed=7:speed=0.01, format=yuv420p,
    noise=c0s=6:c0f=t [ground];
  [ground][wave] overlay=96:440,
    drawtext=fontfile=$font:fontcolor=white:fontsize=84:x=96:y=200:text='Retry failed refunds',
    drawtext=fontfile=$font:fontcolor=#aeefe4:fontsize=40:x=96:y=310:text='Shiftreel sample video · 0\:%{eif\:t\:d\:2}'
    [picture]" \
  -map '[picture]' -map '[sound]' -t 12 -c:v libx264 -b:v 2200k -pix_fmt yuv420p -c:a aac -b:a 128k \
  -movflags +faststart sample-video.mp4
