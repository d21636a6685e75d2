name: Rotorua
depth: short
country: NZ
region: oceania
timeZone: Pacific/Auckland
at: [-38.1360, 176.2520]
categories: [adventure]
rhythm: nature
tagline: Geysers, hāngī and a whiff of sulphur
expect: >-
  Steam rises from the drains in Rotorua, where Te Arawa people have guided visitors round their geysers since the 1800s.
  Lakes and forests for biking and rafting surround a plain town of motels. It smells of eggs, tickets add up quickly, and the ground off the paths can scald.
highlights: [Pōhutu geyser erupting, Dinner from an earth oven, A hot pool beside the lake]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [2, 3]
climate:
  highC: [23, 23, 21, 18, 15, 13, 12, 13, 15, 17, 19, 21]
  lowC: [13, 13, 11, 9, 6, 4, 3, 4, 6, 8, 9, 12]
  rainDays: [8, 7, 8, 8, 10, 11, 11, 12, 11, 11, 9, 10]
closingDays: Dec 25 off
transport: { mode: car, kmh: 42, accessMinutes: 7, advice: "A car is much the easiest. Town buses reach Te Puia and the gondola, and shuttles can be booked for the southern valleys." }
areas:
  - { name: Town Centre, at: [-38.1360, 176.2520], stay: true, about: "A flat grid on the lake's south shore." }
  - { name: Whakarewarewa, at: [-38.1610, 176.2600], about: "The thermal valley and forest at the edge of town." }
  - { name: Southern Valleys, at: [-38.3200, 176.3800], about: "Craters and hot lakes on the Taupō road." }
hubs:
  - { name: Rotorua Airport, is: airport, code: ROT, at: [-38.1092, 176.3172], by: taxi, minutes: 15, how: "Taxis meet the domestic flights." }
  - { name: Auckland Airport, is: airport, code: AKL, at: [-37.0050, 174.7830], by: car, minutes: 170, how: "Drive south by way of Matamata or Cambridge." }
dishes:
  - { name: hāngī, for: meal, about: "Meat and kūmara steamed underground on hot stones." }
  - { name: fry bread, for: snack, diets: [vegetarian], about: "Puffed dough with butter and golden syrup." }
  - { name: pavlova, for: snack, diets: [vegetarian], about: "Soft-centred meringue under cream and kiwifruit." }
sights:
  - { name: Te Puia, aka: [Pōhutu Geyser], is: nature, area: Whakarewarewa, at: [-38.1640, 176.2505], fame: 5, minutes: 130, tags: [nature, art, animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great, book: advised,
      why: "A geyser that plays most hours", about: "Guided visits include the national carving school and a kiwi house." }
  - { name: Wai-O-Tapu, aka: [Waiotapu], is: nature, area: Southern Valleys, at: [-38.3560, 176.3670], fame: 5, minutes: 150, tags: [nature, science], setting: outdoor, price: 3, hours: "08:30-16:30", best: morning,
      why: "Pools of orange and acid green", about: "The Lady Knox geyser nearby is set off with soap at 10:15." }
  - { name: Whakarewarewa Village, is: quarter, area: Whakarewarewa, at: [-38.1615, 176.2565], fame: 4, minutes: 110, tags: [local-life, history], setting: outdoor, price: 3, hours: "09:00-16:00",
      why: "Families who cook in the hot springs", about: "Residents lead the tours, as their ancestors did." }
  - { name: Redwoods Treewalk, is: activity, area: Whakarewarewa, at: [-38.1565, 176.2735], fame: 4, minutes: 75, tags: [nature], setting: outdoor, price: 2, hours: "09:00-22:00", kids: great,
      why: "Swing bridges between giant trunks", about: "Lanterns light them after dark, and the paths below are free." }
  - { name: Polynesian Spa, is: spa, area: Town Centre, at: [-38.1378, 176.2582], fame: 4, minutes: 100, tags: [wellness], setting: mixed, price: 3, hours: "09:00-22:00", best: evening,
      why: "Mineral pools under the stars", about: "Children have a separate family section." }
  - { name: Mitai Māori Village, is: show, area: Town Centre, at: [-38.1070, 176.2210], fame: 4, minutes: 195, tags: [music, history, food], setting: mixed, price: 4, hours: "18:15-21:30", book: required, kids: great,
      why: "A war canoe, a haka and a hāngī", about: "The evening includes dinner and a short walk to see glow-worms.", tip: "The start moves with the season, so go by your booking." }
  - { name: Waimangu Volcanic Valley, is: hike, area: Southern Valleys, at: [-38.2850, 176.3870], fame: 4, minutes: 160, tags: [nature, science], setting: outdoor, price: 3, hours: "08:30-16:30", effort: moderate,
      why: "A valley created in one night in 1886", about: "Walk down past steaming lakes and take the shuttle back." }
  - { name: Skyline gondola and luge, is: ride, area: Town Centre, at: [-38.1105, 176.2220], fame: 4, minutes: 130, tags: [adventure, views], setting: outdoor, price: 3, hours: "09:30-17:00", kids: great,
      why: "Race gravity carts down a volcano", about: "A chairlift returns you to the top of Mount Ngongotahā's tracks." }
  - { name: Kuirau Park, is: park, area: Town Centre, at: [-38.1325, 176.2445], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Boiling mud and foot baths for free", about: "Fenced vents dot an ordinary town park." }
  - { name: Government Gardens, is: garden, area: Town Centre, at: [-38.1355, 176.2575], fame: 3, minutes: 40, tags: [architecture, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Croquet lawns and a mock-Tudor bathhouse", about: "The state built them in 1908 to lure European invalids." }
  - { name: Blue Lake, aka: [Lake Tikitapu], is: nature, area: Whakarewarewa, at: [-38.1890, 176.3330], fame: 3, minutes: 100, tags: [nature, beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Clear swimming ringed by tree ferns", about: "A track goes all the way round in an hour and a half." }
  - { name: Lakefront boardwalk, is: viewpoint, area: Town Centre, at: [-38.1305, 176.2540], fame: 2, minutes: 35, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "Black swans and Mokoia Island", about: "Hinemoa is said to have swum out there to her lover." }
eateries:
  - { name: Atticus Finch, area: Town Centre, at: [-38.1330, 176.2515], cuisine: [new-zealand], price: 3, serves: [dinner], diets: [vegetarian, gluten-free], hours: "Tu-Sa 17:00-21:00", why: "Sharing plates on Eat Streat" }
  - { name: Fat Dog Café, area: Town Centre, at: [-38.1345, 176.2515], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-15:00", kids: great, why: "Oversized breakfasts on painted chairs" }
  - { name: Pig & Whistle, area: Town Centre, at: [-38.1357, 176.2520], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-21:30", why: "Ribs in the old police station" }
  - { name: Capers, area: Town Centre, at: [-38.1390, 176.2515], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:30-15:00", why: "A long counter of salads and slices" }
