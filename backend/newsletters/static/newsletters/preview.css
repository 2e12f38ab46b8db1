/* The metric tiles and charts of a newsletter's preview. */

.metric-grid {
  display: grid;
  gap: 10px;
  grid-template-columns: 1fr 1fr;
}

.metric-grid p {
  background: #eef2ff;
  border: 1px solid #c7d2fe;
  border-radius: 14px;
  border-top: 3px solid #4f46e5;
  padding: 10px 12px;
}

.metric-grid strong {
  color: #3730a3;
  font-size: 22px;
}

.metric-grid span {
  font-size: 15px;
  margin-left: 2px;
}

.trend-chart text {
  fill: #475569;
  font-size: 12px;
}

.chart-grid {
  stroke: #e2e8f0;
}

.trend-chart g {
  fill: #ffffff;
  stroke: currentColor;
  stroke-width: 2;
}

.trend-chart polyline {
  fill: none;
}

.trend-chart figcaption {
  display: flex;
  flex-wrap: wrap;
  font-size: 13px;
  gap: 4px 16px;
}

.series-1 {
  color: #4f46e5;
}

.series-2 {
  color: #0f766e;
}

.series-3 {
  color: #0369a1;
}

.series-4 {
  color: #475569;
}
