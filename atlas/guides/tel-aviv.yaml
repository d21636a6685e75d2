name: Tel Aviv
aka: [Tel Aviv-Yafo, Jaffa]
depth: short
country: IL
region: middle-east
timeZone: Asia/Jerusalem
at: [32.0740, 34.7720]
categories: [city, beach]
tagline: Bauhaus balconies by the sea
expect: "A city founded on dunes in 1909 has grown into the ancient port of Jaffa, with beach all the way between. It is informal, late-rising and very expensive. Buses stop for the Sabbath and everything does on Yom Kippur. Governments have repeatedly advised against travel because of missile attacks, so check current advice and learn where your shelter is."
highlights: [The promenade walk to Jaffa, Lunch round Carmel Market, White 1930s flats on Rothschild]
bestMonths: [4, 5, 6, 10, 11]
nights: [2, 4]
climate:
  highC: [18, 18, 20, 23, 25, 28, 30, 31, 30, 28, 24, 20]
  lowC: [10, 10, 12, 15, 18, 21, 24, 24, 23, 20, 15, 12]
  rainDays: [10, 8, 6, 2, 1, 0, 0, 0, 0, 2, 6, 9]
transport: { mode: bus, kmh: 15, accessMinutes: 10, advice: "The city is flat and has good cycle lanes. Buses and the light rail take a Rav-Kav card or an app, never cash; call taxis with Gett." }
areas:
  - { name: Centre, aka: [White City], at: [32.0720, 34.7740], stay: true, about: "Boulevards between the beach and the towers." }
  - { name: Jaffa, at: [32.0535, 34.7540], stay: true, about: "The old Arab port, now mixed." }
  - { name: North, at: [32.1020, 34.7920], about: "The Yarkon river and the university." }
hubs:
  - { name: Ben Gurion Airport, is: airport, code: TLV, at: [32.0005, 34.8707], by: train, minutes: 40, how: "Ride to HaShalom, or use the taxi rank on the Sabbath." }
dishes:
  - { name: sabich, for: meal, diets: [vegetarian], about: "Pitta with fried aubergine, egg and mango pickle." }
  - { name: shakshuka, for: meal, diets: [vegetarian], about: "Eggs poached in a pan of tomato and pepper." }
  - { name: malabi, for: snack, about: "Milk pudding with rose syrup and peanuts." }
sights:
  - { name: Old Jaffa, is: quarter, area: Jaffa, at: [32.0543, 34.7520], fame: 5, minutes: 100, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Stone stairs down to Jonah's harbour", about: "The hilltop garden looks back along the whole modern shore." }
  - { name: Gordon Beach, is: beach, area: Centre, at: [32.0828, 34.7675], fame: 5, minutes: 140, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Soft sand and the clack of matkot", about: "Breakwaters calm the sea; swim only by a manned lifeguard hut." }
  - { name: Carmel Market, is: market, area: Centre, at: [32.0685, 34.7688], fame: 5, minutes: 70, tags: [food, local-life], setting: outdoor, price: 0, hours: "Su-Th 09:00-18:00; Fr 08:00-15:00", best: morning,
      why: "One long alley of things to eat", about: "Soup restaurants of the Yemenite Quarter hide just behind the stalls." }
  - { name: Rothschild Boulevard, is: quarter, area: Centre, at: [32.0645, 34.7750], fame: 4, minutes: 60, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Curved balconies behind ficus trees", about: "Architects who fled Europe built thousands of modernist blocks round here." }
  - { name: Tel Aviv Museum of Art, is: gallery, area: Centre, at: [32.0775, 34.7868], fame: 4, minutes: 120, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Th,Sa 10:00-18:00; Fr 10:00-14:00",
      why: "Klimt, Chagall and a twisting light well", about: "The newer wing traces a century of Israeli art." }
  - { name: Jaffa Flea Market, is: market, area: Jaffa, at: [32.0530, 34.7565], fame: 4, minutes: 60, tags: [shopping], setting: mixed, price: 0, hours: "Su-Th 10:00-17:00; Fr 10:00-14:00",
      why: "Carpets, junk and pavement bars", about: "Dealers spread over several streets behind the clock tower." }
  - { name: Neve Tzedek, is: quarter, area: Centre, at: [32.0615, 34.7650], fame: 4, minutes: 55, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Low houses older than the city", about: "Shabazi Street ends near the orange trees of a dance centre." }
  - { name: ANU Museum of the Jewish People, is: museum, area: North, at: [32.1137, 34.8052], fame: 3, minutes: 140, tags: [history, religion], setting: indoor, price: 2, hours: "Sa-Th 10:00-17:00; Fr 10:00-14:00", kids: great,
      why: "Synagogue models and Jewish jokes", about: "Three interactive floors stand on the university campus." }
  - { name: Yarkon Park, is: park, area: North, at: [32.0995, 34.8090], fame: 3, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Pedal boats and parakeets", about: "Lawns follow the river inland for several kilometres." }
  - { name: Tel Aviv Port, aka: [Namal], is: quarter, area: North, at: [32.0975, 34.7735], fame: 3, minutes: 55, tags: [views, food], setting: outdoor, price: 0, hours: "24/7",
      why: "A boardwalk that rolls like dunes", about: "The old sheds contain shops and a food hall." }
  - { name: Eretz Israel Museum, aka: [MUZA], is: museum, area: North, at: [32.1030, 34.7950], fame: 2, minutes: 100, tags: [history, art], setting: mixed, price: 2, hours: "Mo-Th,Sa 10:00-16:00; Fr 10:00-14:00",
      why: "Ancient glass beside a Philistine mound", about: "Separate pavilions deal with coins, pottery and copper." }
  - { name: Florentin, is: nightlife, area: Centre, at: [32.0565, 34.7690], fame: 3, minutes: 75, tags: [nightlife, art], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: dull,
      why: "Graffiti and kerbside beer", about: "The paintings appear when the carpenters pull down their shutters." }
eateries:
  - { name: Abu Hassan, area: Jaffa, at: [32.0503, 34.7508], cuisine: [hummus], price: 1, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "Su-Fr 08:00-14:30",
      why: "Msabbaha until the pot is empty" }
  - { name: Manta Ray, area: Centre, at: [32.0595, 34.7590], cuisine: [seafood], price: 4, serves: [breakfast, lunch, dinner], hours: "09:00-23:00", book: advised,
      why: "A tray of meze on Alma Beach" }
  - { name: Port Said, area: Centre, at: [32.0648, 34.7722], cuisine: [israeli], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Su-Th 12:00-24:00",
      why: "Records and roast vegetables" }
  - { name: HaKosem, area: Centre, at: [32.0763, 34.7767], cuisine: [falafel], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Su-Th 10:30-22:30; Fr 10:30-15:00", kids: great,
      why: "A free falafel while you queue" }
