name: Fes
aka: [Fez, Fès]
depth: short
country: MA
region: africa
timeZone: Africa/Casablanca
at: [34.0617, -4.9820]
categories: [city]
tagline: A medieval city that still works
expect: "Goods move by mule and handcart through thousands of lanes, and tanners and coppersmiths work as they did centuries ago. You will get lost, and anyone who tells you a street is closed wants a fee. The souks shut on Fridays, mosques are for Muslims only, and riads are cold in winter."
highlights: [The dye pits of Chouara, Carved cedar in the madrasas, Dusk from the Marinid Tombs]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [16, 17, 20, 22, 26, 31, 35, 35, 30, 26, 20, 17]
  lowC: [4, 5, 7, 9, 12, 15, 18, 19, 16, 13, 8, 6]
  rainDays: [7, 7, 7, 7, 5, 2, 0, 1, 3, 6, 7, 7]
transport: { mode: taxi, kmh: 20, accessMinutes: 18, advice: "No cars enter the medina, which slopes down from the Blue Gate. Walk downhill and take a red metered taxi back from Place R'cif." }
areas:
  - { name: Upper medina, aka: [Batha], at: [34.0620, -4.9825], stay: true, about: "Riads within reach of a taxi." }
  - { name: Lower medina, at: [34.0650, -4.9740], stay: true, about: "Shrines and workshops by the river." }
  - { name: Fes el-Jdid, at: [34.0550, -4.9910], about: "The royal town of 1276." }
  - { name: Northern hills, at: [34.0690, -4.9820], about: "Forts and graves outside the walls." }
hubs:
  - { name: Fès-Saïss Airport, is: airport, code: FEZ, at: [33.9310, -4.9830], by: taxi, minutes: 35, how: "Ask your riad to meet you at the nearest gate." }
  - { name: Fes station, is: station, at: [34.0473, -5.0053], by: taxi, minutes: 15, how: "Hail a red taxi on the road beyond the forecourt." }
dishes:
  - { name: pastilla, for: meal, about: "Pigeon or chicken pie dusted with sugar and cinnamon." }
  - { name: bissara, for: meal, diets: [vegetarian, vegan], about: "Broad bean soup with cumin and olive oil." }
  - { name: khlii with eggs, for: meal, about: "Dried beef kept in fat, fried for breakfast." }
sights:
  - { name: Chouara Tannery, is: landmark, area: Lower medina, at: [34.0660, -4.9710], fame: 5, minutes: 40, tags: [local-life, views], setting: outdoor, price: 1, hours: "09:00-18:00; Fr 09:00-12:00", best: morning,
      why: "Men waist-deep in vats of colour", about: "Leather shops lend their terraces, and a sprig of mint, for a tip." }
  - { name: Bou Inania Madrasa, is: landmark, area: Upper medina, at: [34.0623, -4.9827], fame: 5, minutes: 35, tags: [architecture, religion], setting: mixed, price: 1, hours: "09:00-17:00; Fr 09:00-11:30",
      why: "Tile, stucco and cedar, floor to eaves", about: "The remains of a water clock face the 14th-century college." }
  - { name: Al-Attarine Madrasa, is: landmark, area: Lower medina, at: [34.0652, -4.9737], fame: 4, minutes: 35, tags: [architecture, art], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "The finest small courtyard in town", about: "Bare student cells upstairs look out on green roofs." }
  - { name: Talaa Kebira, is: market, area: Upper medina, at: [34.0638, -4.9800], fame: 5, minutes: 80, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Sa-Th 09:30-19:30", best: morning, effort: moderate,
      why: "The main street, two mules wide", about: "It descends from butchers past slipper stalls to the spice souk." }
  - { name: Blue Gate, aka: [Bab Bou Jeloud], is: landmark, area: Upper medina, at: [34.0617, -4.9840], fame: 4, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Mint tea while the crowd goes by", about: "The arch of 1913 is blue outside and green within." }
  - { name: Al-Qarawiyyin Mosque, aka: [University of al-Qarawiyyin], is: mosque, area: Lower medina, at: [34.0648, -4.9733], fame: 4, minutes: 20, tags: [religion, history], setting: outdoor, price: 0, hours: "Sa-Th 10:00-18:00",
      why: "A seat of learning since 859", about: "Non-Muslims glimpse the courtyard through its doors." }
  - { name: Nejjarine Museum, aka: [Funduq al-Najjarin], is: museum, area: Lower medina, at: [34.0648, -4.9759], fame: 4, minutes: 50, tags: [art, architecture], setting: indoor, price: 1, hours: "10:00-17:00",
      why: "Woodwork in a galleried inn", about: "Carpenters next door build glittering wedding thrones." }
  - { name: Marinid Tombs, is: viewpoint, area: Northern hills, at: [34.0697, -4.9792], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate, daylight: true,
      why: "Every minaret calling at once", about: "Leave the hill before it is fully dark." }
  - { name: Royal Palace gates, aka: [Royal Palace of Fez], is: landmark, area: Fes el-Jdid, at: [34.0530, -4.9937], fame: 4, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Seven brass doors polished with lemon", about: "The palace behind them is never open." }
  - { name: Ibn Danan Synagogue, is: synagogue, area: Fes el-Jdid, at: [34.0525, -4.9917], fame: 3, minutes: 30, tags: [history, religion], setting: indoor, price: 1, hours: "Su-Fr 09:30-16:00",
      why: "The old Mellah's house of prayer", about: "A ritual bath lies beneath the floor." }
  - { name: Jnan Sbil Gardens, is: garden, area: Fes el-Jdid, at: [34.0592, -4.9875], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "Tu-Su 09:00-18:00", kids: great,
      why: "Open sky after the alleys", about: "Bamboo and palms surround a lake." }
  - { name: Place Seffarine, is: square, area: Lower medina, at: [34.0641, -4.9725], fame: 3, minutes: 25, tags: [local-life], setting: outdoor, price: 0, hours: "Sa-Th 09:00-18:00", kids: great,
      why: "Follow the sound of hammers", about: "Coppersmiths beat out cauldrons under one tree." }
  - { name: Borj Nord, is: museum, area: Northern hills, at: [34.0672, -4.9850], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-12:00,14:00-17:00",
      why: "Daggers and a twelve-tonne cannon", about: "The fort was built as much to watch the city as to defend it." }
eateries:
  - { name: Café Clock, area: Upper medina, at: [34.0623, -4.9830], cuisine: [moroccan, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, halal], hours: "09:00-22:00", kids: great,
      why: "Camel burgers on stacked terraces" }
  - { name: The Ruined Garden, area: Upper medina, at: [34.0622, -4.9790], cuisine: [moroccan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Th-Tu 13:00-21:30", book: advised,
      why: "Tables in a roofless merchant's house" }
  - { name: Dar Roumana, area: Upper medina, at: [34.0672, -4.9790], cuisine: [mediterranean], price: 3, serves: [dinner], hours: "Tu-Su 19:00-21:30", book: required,
      why: "A set menu round a riad fountain" }
  - { name: Chez Rachid, area: Upper medina, at: [34.0617, -4.9833], cuisine: [moroccan], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:00-22:30",
      why: "Cheap tagines just inside the gate" }
