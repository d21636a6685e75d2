name: Baku
aka: [Bakı]
depth: short
country: AZ
region: asia
timeZone: Asia/Baku
at: [40.3700, 49.8375]
categories: [city]
tagline: A walled town ringed by oil money
expect: "Two oil booms wrapped a small Persian citadel first in Parisian mansions and then in curved glass. The centre is polished and easy to walk, if often very windy. The Grand Prix fences off its streets for weeks, and land borders have been shut to arrivals, so plan to fly in."
highlights: [The lanes of the Old City, Zaha Hadid's white wave, Rock carvings at Gobustan]
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 4]
climate:
  highC: [7, 7, 11, 17, 23, 28, 31, 31, 26, 20, 14, 10]
  lowC: [2, 2, 5, 9, 15, 20, 23, 23, 19, 14, 8, 5]
  rainDays: [6, 6, 5, 4, 3, 2, 1, 2, 2, 6, 6, 6]
transport: { mode: taxi, kmh: 24, accessMinutes: 6, advice: "Bolt is far cheaper than a street taxi. A BakıKart pays for the metro and buses, and big roads are crossed by underpass.", links: [[Old City, Gobustan, taxi, 60], [Downtown, Gobustan, taxi, 60], [Narimanov, Gobustan, taxi, 70], [Surakhani, Gobustan, taxi, 85], [Mammadli, Gobustan, taxi, 80]] }
areas:
  - { name: Old City, aka: [Icherisheher], at: [40.3663, 49.8350], stay: true, about: "Sandstone alleys inside the walls." }
  - { name: Downtown, at: [40.3740, 49.8430], stay: true, about: "The oil barons' streets and the seafront." }
  - { name: Narimanov, at: [40.3960, 49.8680], about: "Avenues on the way to the airport." }
  - { name: Surakhani, at: [40.4155, 50.0085], about: "A suburb among nodding oil pumps." }
  - { name: Mammadli, at: [40.5020, 49.8910], about: "Dry hills north of the city." }
  - { name: Gobustan, at: [40.1110, 49.3790], about: "Semi-desert an hour down the coast." }
hubs:
  - { name: Heydar Aliyev Airport, is: airport, code: GYD, at: [40.4650, 50.0520], by: taxi, minutes: 35, how: "Take a Bolt, or the express bus to 28 May station." }
dishes:
  - { name: qutab, for: snack, about: "A thin folded pancake of herbs or lamb, dusted with sumac." }
  - { name: shah plov, for: meal, about: "Saffron rice, lamb and apricots baked in a bread crust." }
  - { name: dushbara, for: meal, about: "Dumplings so small that ten should fit on a spoon." }
sights:
  - { name: Maiden Tower, aka: [Qız Qalası], is: landmark, area: Old City, at: [40.3661, 49.8372], fame: 5, minutes: 45, tags: [history, views], setting: mixed, price: 1, hours: "10:00-18:00", effort: moderate,
      why: "Nobody knows what it was for", about: "Eight floors rise inside walls five metres thick." }
  - { name: Palace of the Shirvanshahs, is: palace, area: Old City, at: [40.3661, 49.8335], fame: 5, minutes: 70, tags: [history, architecture], setting: mixed, price: 1, hours: "10:00-18:00",
      why: "A 15th-century court in plain stone", about: "Terraces hold a throne hall, tombs, a mosque and ruined baths." }
  - { name: Heydar Aliyev Center, is: gallery, area: Narimanov, at: [40.3959, 49.8678], fame: 5, minutes: 100, tags: [architecture, art], setting: mixed, price: 1, hours: "Tu-Su 11:00-18:00",
      why: "A building without a straight line", about: "Hadid's folds contain art shows, costumes and model buildings." }
  - { name: Old City lanes, is: quarter, area: Old City, at: [40.3680, 49.8362], fame: 4, minutes: 70, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Caravanserais, balconies and cats", about: "Enter by the Double Gates and keep the wall on one side." }
  - { name: Highland Park, aka: [Dağüstü Park], is: viewpoint, area: Downtown, at: [40.3575, 49.8295], fame: 4, minutes: 60, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The bay, with the Flame Towers behind", about: "Marble terraces adjoin the graves of Martyrs' Lane." }
  - { name: Azerbaijan Carpet Museum, is: museum, area: Downtown, at: [40.3598, 49.8354], fame: 4, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Shaped like a half-rolled rug", about: "Weavers work at looms among the regional displays." }
  - { name: Baku Boulevard, is: park, area: Downtown, at: [40.3660, 49.8420], fame: 4, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great, daylight: false,
      why: "Gardens and toy canals by the Caspian", about: "The promenade was begun in 1909 and now runs for kilometres." }
  - { name: Fountains Square, aka: [Nizami Street], is: square, area: Downtown, at: [40.3707, 49.8369], fame: 3, minutes: 50, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Chandeliers hung over the street", about: "Everyone parades from here along Nizami Street until midnight." }
  - { name: Gobustan petroglyphs, is: ruins, area: Gobustan, at: [40.1110, 49.3790], fame: 4, minutes: 120, tags: [history, nature], setting: mixed, price: 1, hours: "10:00-17:00", kids: great,
      why: "Stone Age dancers and reed boats", about: "A museum below the boulders teaches you what to look for." }
  - { name: Ateshgah, aka: [Ateshgah of Baku, Fire Temple], is: temple, area: Surakhani, at: [40.4154, 50.0086], fame: 3, minutes: 50, tags: [religion, history], setting: mixed, price: 1, hours: "10:00-18:00",
      why: "A fire altar built by Indian traders", about: "Its natural flame failed in 1969 and is now piped in." }
  - { name: Yanar Dag, is: nature, area: Mammadli, at: [40.5018, 49.8913], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 1, hours: "10:00-19:00", daylight: false,
      why: "Ten metres of hillside on fire", about: "Gas seeping through the sandstone burns even in snow." }
  - { name: Yashil Bazaar, aka: [Green Market], is: market, area: Narimanov, at: [40.3915, 49.8560], fame: 2, minutes: 45, tags: [food], setting: mixed, price: 0, hours: "08:00-18:00", best: morning,
      why: "Pomegranates and fruit leather", about: "Ask prices first at the saffron and caviar stalls." }
eateries:
  - { name: Firuze, area: Downtown, at: [40.3712, 49.8378], cuisine: [azerbaijani], price: 2, serves: [lunch, dinner], hours: "11:00-23:30",
      why: "A rug-lined cellar on the square" }
  - { name: Shirvanshah Museum Restaurant, area: Downtown, at: [40.3775, 49.8345], cuisine: [azerbaijani], price: 3, serves: [dinner], hours: "18:00-23:30", book: advised,
      why: "Mugham music in a former bathhouse" }
  - { name: Qaynana, area: Old City, at: [40.3678, 49.8350], cuisine: [azerbaijani], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-22:30",
      why: "Bread from the clay oven by the door" }
  - { name: Dolma, area: Downtown, at: [40.3695, 49.8372], cuisine: [azerbaijani], price: 2, serves: [lunch, dinner], hours: "11:00-23:30",
      why: "Stuffed vine leaves under stone vaults" }
