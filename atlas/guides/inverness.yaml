name: Inverness
aka: [Inbhir Nis, Loch Ness]
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [57.4778, -4.2247]
categories: [city, adventure]
rhythm: nature
tagline: The Highland base for Loch Ness
expect: "The capital of the Highlands is a modest river town whose best sights lie within half an hour's drive. Summer evenings stay light until eleven, and rooms and tables need booking from May to September. Winter days are very short, and several places close until spring."
highlights: [Urquhart Castle above Loch Ness, The moor at Culloden, Dolphins from the beach at Chanonry Point]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [7, 8, 10, 12, 15, 17, 19, 19, 17, 13, 9, 7]
  lowC: [1, 1, 2, 4, 7, 9, 11, 11, 9, 6, 3, 1]
  rainDays: [13, 12, 11, 10, 11, 11, 11, 12, 12, 14, 13, 13]
closingDays: Jan 1,Dec 25,Dec 26 off
transport: { mode: car, kmh: 40, accessMinutes: 8, advice: "The town is walkable. Buses reach Culloden and Urquhart Castle, but a car is easier for everything else.", links: [[Black Isle, Town centre, car, 32], [Black Isle, Culloden and Nairnshire, car, 45], [Dores, Loch Ness, car, 40]] }
areas:
  - { name: Town centre, at: [57.4778, -4.2260], stay: true, about: "Churches and guesthouses along the River Ness." }
  - { name: Loch Ness, at: [57.3600, -4.3900], about: "Twenty-three miles of dark water down the Great Glen." }
  - { name: Culloden and Nairnshire, at: [57.5100, -4.0400], about: "Moor and farmland to the east." }
  - { name: Black Isle, at: [57.5750, -4.1000], about: "A peninsula across the Kessock Bridge." }
  - { name: Dores, at: [57.3820, -4.3330], about: "A village on the loch's east shore, reached by way of Inverness." }
hubs:
  - { name: Inverness Airport, is: airport, code: INV, at: [57.5395, -4.0635], by: bus, minutes: 35, how: "Buses run from the terminal, while the airport railway station is a long walk from it." }
  - { name: Inverness station, is: station, at: [57.4798, -4.2235], by: walk, minutes: 5, how: "Trains from Edinburgh and Glasgow take about three and a half hours." }
dishes:
  - { name: Highland venison, for: meal, about: "Wild red deer, roasted or in a casserole." }
  - { name: cranachan, for: snack, diets: [vegetarian], about: "Cream, raspberries, toasted oats and whisky." }
  - { name: single malt, for: drink, about: "Whisky from one distillery, opened up with a drop of water." }
sights:
  - { name: Urquhart Castle, is: castle, area: Loch Ness, at: [57.3241, -4.4440], fame: 5, minutes: 95, tags: [history, views], setting: outdoor, price: 2, hours: "09:30-16:30; Apr-Sep 09:30-18:00", daylight: true, kids: great, book: advised,
      why: "A ruin jutting into Loch Ness", about: "Its garrison blew it up in 1692; parking must be reserved with the ticket." }
  - { name: Culloden Battlefield, is: museum, area: Culloden and Nairnshire, at: [57.4778, -4.0930], fame: 5, minutes: 120, tags: [history], setting: mixed, price: 2, hours: "We-Su 10:00-16:00; Mar-Oct 09:00-16:00",
      why: "Where the Jacobite cause ended", about: "Clan stones mark the graves from one hour's fighting in 1746." }
  - { name: Loch Ness cruise, aka: [Dochgarroch], is: boat, area: Loch Ness, at: [57.4330, -4.3020], fame: 4, minutes: 130, tags: [nature, views], setting: mixed, price: 3, hours: "10:50-13:00", kids: great, book: advised,
      why: "Watch the sonar for the monster", about: "Boats from Dochgarroch lock follow the canal into the loch.", tip: "Sailings are few and change with the season, so match the plan to your ticket." }
  - { name: Inverness Castle, is: museum, area: Town centre, at: [57.4763, -4.2255], fame: 4, minutes: 95, tags: [history, views], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "Highland stories and a tower view", about: "The red Victorian courthouse has been turned into an audio-visual exhibition." }
  - { name: Clava Cairns, is: ruins, area: Culloden and Nairnshire, at: [57.4735, -4.0735], fame: 4, minutes: 35, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Bronze Age tombs in a beech grove", about: "Two passages point at the midwinter sunset." }
  - { name: Ness Islands, is: park, area: Town centre, at: [57.4640, -4.2305], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Footbridges between wooded islets", about: "Walk up one bank past the salmon anglers and return by the cathedral." }
  - { name: Fort George, is: castle, area: Culloden and Nairnshire, at: [57.5835, -4.0700], fame: 3, minutes: 110, tags: [history], setting: mixed, price: 2, hours: "10:00-16:00",
      why: "A mile of ramparts never attacked", about: "The government built this vast barracks after Culloden." }
  - { name: Cawdor Castle, is: castle, area: Culloden and Nairnshire, at: [57.5243, -3.9265], fame: 3, minutes: 110, tags: [history, nature], setting: mixed, price: 2, hours: "May-Sep 10:00-17:00",
      why: "A lived-in keep with three gardens", about: "It was built round a holly tree, centuries too late for Macbeth." }
  - { name: Chanonry Point, is: nature, area: Black Isle, at: [57.5740, -4.0930], fame: 3, minutes: 80, tags: [animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Dolphins a few yards from shore", about: "The chances are best in summer, an hour or two after low tide." }
  - { name: Leakey's Bookshop, is: shop, area: Town centre, at: [57.4803, -4.2290], fame: 3, minutes: 30, tags: [shopping], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:30",
      why: "Old books round a log stove", about: "A former Gaelic church is stacked to the gallery." }
  - { name: Inverness Museum and Art Gallery, is: museum, area: Town centre, at: [57.4770, -4.2250], fame: 2, minutes: 55, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Sa 12:00-16:00",
      why: "Pictish stones and Jacobite keepsakes", about: "Two small floors introduce the Highlands." }
  - { name: Dores Beach, is: viewpoint, area: Dores, at: [57.3825, -4.3335], fame: 3, minutes: 40, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset,
      why: "Straight down the length of the loch", about: "A shingle bank curves across its quiet north-east corner." }
eateries:
  - { name: The Mustard Seed, area: Town centre, at: [57.4790, -4.2283], cuisine: [scottish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,17:00-21:30", book: advised,
      why: "A converted church on the river" }
  - { name: Rocpool, area: Town centre, at: [57.4767, -4.2282], cuisine: [scottish], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,17:45-21:30", book: required,
      why: "West-coast scallops and venison" }
  - { name: The Castle Tavern, area: Town centre, at: [57.4750, -4.2252], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-21:00",
      why: "Haggis and cask ale" }
  - { name: Victorian Market food hall, area: Town centre, at: [57.4790, -4.2260], cuisine: [food-hall], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Local counters in the old arcade" }
