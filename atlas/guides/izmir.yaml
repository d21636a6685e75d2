name: İzmir
aka: [Izmir, Smyrna]
depth: short
country: TR
region: europe
timeZone: Europe/Istanbul
at: [38.4300, 27.1390]
categories: [city]
tagline: Ferries, rakı and a long waterfront
expect: "Old Smyrna burned in 1922, so Turkey's third city is mostly apartment blocks round a wide gulf. What it offers is an enormous bazaar, easy-going evenings by the water and Ephesus an hour away. There is no swimming in town, and the bazaar shuts on Sundays."
highlights: [Coffee in Kemeraltı bazaar, Sunset on the Kordon, The marble streets of Ephesus]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [13, 14, 17, 21, 27, 31, 34, 34, 29, 24, 19, 14]
  lowC: [6, 7, 8, 12, 16, 21, 23, 23, 19, 15, 11, 8]
  rainDays: [9, 8, 7, 6, 4, 1, 0, 0, 2, 4, 7, 10]
transport: { mode: tram, kmh: 19, accessMinutes: 10, advice: "An İzmirim Kart covers the shore tram, metro, ferries and suburban trains. Take a taxi up to the castle.", links: [[Alsancak, Karşıyaka, ferry, 35], [Konak, Karşıyaka, ferry, 35], [Alsancak, Selçuk, car, 70], [Konak, Selçuk, car, 70], [Karşıyaka, Selçuk, car, 85], [Kadifekale, Selçuk, car, 70], [Konak, Kadifekale, taxi, 15], [Alsancak, Kadifekale, taxi, 20], [Karşıyaka, Kadifekale, taxi, 35]] }
areas:
  - { name: Alsancak, at: [38.4340, 27.1430], stay: true, about: "Bars and hotels behind the Kordon." }
  - { name: Konak, at: [38.4180, 27.1300], about: "The bazaar and the old Jewish quarter." }
  - { name: Kadifekale, at: [38.4140, 27.1460], about: "The steep castle hill." }
  - { name: Karşıyaka, at: [38.4550, 27.1100], about: "The residential north shore." }
  - { name: Selçuk, at: [37.9440, 27.3520], about: "The small town beside Ephesus." }
hubs:
  - { name: Adnan Menderes Airport, is: airport, code: ADB, at: [38.2925, 27.1480], by: train, minutes: 45, how: "İZBAN trains run from the terminal to Alsancak." }
  - { name: Basmane station, is: station, at: [38.4225, 27.1437], by: walk, minutes: 15, how: "Trains from Selçuk and Ankara end at the south side of Kültürpark." }
dishes:
  - { name: boyoz, for: snack, diets: [vegetarian], about: "An oily Sephardic pastry eaten with a baked egg." }
  - { name: kumru, for: meal, about: "A sesame roll of grilled sausage, cheese and tomato." }
  - { name: midye dolma, for: snack, about: "Mussels stuffed with peppery rice, counted by the shell." }
sights:
  - { name: Kemeraltı Bazaar, aka: [Kemeraltı], is: market, area: Konak, at: [38.4195, 27.1325], fame: 5, minutes: 110, tags: [shopping, food, history], setting: mixed, price: 0, hours: "Mo-Sa 09:00-19:00", best: morning,
      why: "Lanes that follow a vanished harbour", about: "Aim for the coffee stools round the Kızlarağası caravanserai." }
  - { name: Kordon, is: viewpoint, area: Alsancak, at: [38.4350, 27.1395], fame: 5, minutes: 60, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Sunflower seeds on the seafront grass", about: "The whole city faces west here at the end of the day." }
  - { name: Ephesus, aka: [Efes], is: ruins, area: Selçuk, at: [37.9420, 27.3410], fame: 5, minutes: 180, tags: [history, architecture], setting: outdoor, price: 3, hours: "08:30-17:30", effort: moderate,
      why: "A Roman city, library and all", about: "The painted Terrace Houses are worth their extra ticket." }
  - { name: İzmir Clock Tower, aka: [Konak Square], is: landmark, area: Konak, at: [38.4189, 27.1287], fame: 4, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The city's emblem, lost in pigeons", about: "It was built in 1901 beside a tiny tiled mosque." }
  - { name: Agora of Smyrna, is: ruins, area: Konak, at: [38.4190, 27.1385], fame: 4, minutes: 55, tags: [history], setting: outdoor, price: 1, hours: "08:30-17:00",
      why: "Vaults where a spring still runs", about: "Marcus Aurelius rebuilt the marketplace after an earthquake." }
  - { name: Asansör, is: viewpoint, area: Konak, at: [38.4087, 27.1175], fame: 4, minutes: 40, tags: [views, history], setting: mixed, price: 0, hours: "09:00-22:00",
      why: "A public lift up a cliff", about: "A Jewish businessman paid for the brick tower in 1907." }
  - { name: İzmir Culture and Arts Factory, aka: [İzmir Kültür Sanat Fabrikası], is: museum, area: Alsancak, at: [38.4390, 27.1470], fame: 3, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 09:00-17:00",
      why: "Bronzes in a tobacco works", about: "Archaeology, costume and Turkish painting share the restored sheds." }
  - { name: Arkas Art Center, is: gallery, area: Alsancak, at: [38.4310, 27.1370], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Loan shows in the French consulate", about: "The gallery closes for a few weeks between exhibitions." }
  - { name: Kadifekale castle, aka: [Kadifekale], is: castle, area: Kadifekale, at: [38.4140, 27.1460], fame: 3, minutes: 45, tags: [views, history], setting: outdoor, price: 0, hours: "09:00-17:00",
      why: "The whole gulf from broken walls", about: "Alexander is said to have dreamed the new city on this hill." }
  - { name: Kültürpark, is: park, area: Alsancak, at: [38.4280, 27.1455], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "07:00-22:00", kids: great,
      why: "Palms planted on the burnt quarter", about: "The old fairground has a lake and playgrounds." }
  - { name: Karşıyaka waterfront, is: quarter, area: Karşıyaka, at: [38.4553, 27.1200], fame: 3, minutes: 60, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "An excuse for tea on the ferry", about: "A busy shopping street starts opposite the pier." }
  - { name: Kıbrıs Şehitleri Street, is: nightlife, area: Alsancak, at: [38.4370, 27.1435], fame: 3, minutes: 75, tags: [nightlife], setting: mixed, price: 0, hours: "24/7", best: evening,
      why: "Taverns in old Greek houses", about: "The side streets fill with tables from wall to wall." }
  - { name: Ephesus Museum, aka: [Ephesus Archaeological Museum], is: museum, area: Selçuk, at: [37.9489, 27.3678], fame: 3, minutes: 55, tags: [history, art], setting: indoor, price: 2, hours: "08:30-17:00",
      why: "Two statues of many-breasted Artemis", about: "Household finds from the site are kept here too." }
eateries:
  - { name: Deniz Restaurant, area: Alsancak, at: [38.4325, 27.1378], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "Fish and white cloths on the Kordon" }
  - { name: Alsancak Dostlar Fırını, area: Alsancak, at: [38.4388, 27.1437], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-16:00",
      why: "Boyoz by the trayful" }
  - { name: Tavacı Recep Usta, area: Alsancak, at: [38.4405, 27.1425], cuisine: [turkish], price: 3, serves: [lunch, dinner], diets: [halal], hours: "12:00-22:30",
      why: "Stuffed lamb ribs, Diyarbakır style" }
  - { name: Hisarönü Şambalicisi, area: Konak, at: [38.4215, 27.1340], cuisine: [dessert], price: 1, serves: [snack], diets: [vegetarian], hours: "Mo-Sa 10:00-18:00",
      why: "Semolina cake with clotted cream" }
