name: Riga
aka: [Rīga]
depth: short
country: LV
region: europe
timeZone: Europe/Riga
at: [56.9495, 24.1090]
categories: [city]
tagline: Brick spires and art nouveau faces
expect: >-
  Latvia's capital has a Hanseatic old town on the Daugava and, across a belt of parks, whole streets of art nouveau.
  It is good value and easily walked, though the cobbles are rough and stag parties loud at weekends. Winters are long and grey.
highlights: [Stone faces on Alberta Street, Smoked fish in Zeppelin hangars, The view from St Peter's spire]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [0, 0, 5, 12, 18, 21, 24, 23, 17, 10, 5, 1]
  lowC: [-5, -5, -2, 3, 8, 12, 15, 14, 10, 5, 1, -3]
  rainDays: [11, 9, 8, 7, 8, 9, 10, 10, 10, 12, 12, 12]
closingDays: Jan 1,Jun 23,Jun 24,Dec 24,Dec 25 off
transport: { mode: tram, kmh: 16, accessMinutes: 10, advice: "Walk the centre. For trams and buses buy a 90-minute ticket by app or at a Narvesen kiosk; Bolt cars are cheap." }
areas:
  - { name: Old Town, aka: [Vecrīga], at: [56.9485, 24.1075], stay: true, about: "Guild halls and churches between the river and the canal." }
  - { name: Centrs, at: [56.9565, 24.1150], stay: true, about: "Boulevards and apartment houses from the boom around 1900." }
hubs:
  - { name: Riga Airport, is: airport, code: RIX, at: [56.9225, 23.9795], by: bus, minutes: 40, how: "Bus 22 stops at the edge of the old town." }
  - { name: Riga coach station, is: coach, at: [56.9447, 24.1145], by: walk, minutes: 12, how: "Coaches from Tallinn and Vilnius stop beside the market, near the railway station." }
dishes:
  - { name: grey peas with bacon, for: meal, about: "Large brown peas with fried onion and smoked fat." }
  - { name: rye bread trifle, for: snack, diets: [vegetarian], about: "Sweet dark crumbs layered with cream and cranberries." }
  - { name: Black Balsam, for: drink, about: "A bitter herbal spirit, easier in hot blackcurrant juice." }
sights:
  - { name: House of the Blackheads, is: landmark, area: Old Town, at: [56.9472, 24.1069], fame: 5, minutes: 55, tags: [history, architecture], setting: indoor, price: 1, hours: "10:00-17:00",
      why: "The bachelor merchants' banqueting hall", about: "Its gables were rebuilt in 1999 over the original medieval cellars." }
  - { name: Alberta Street, aka: [Alberta iela], is: quarter, area: Centrs, at: [56.9592, 24.1100], fame: 5, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Sphinxes, masks and screaming heads", about: "Mikhail Eisenstein's wildest house fronts stand here and on Elizabetes Street." }
  - { name: Riga Central Market, is: market, area: Old Town, at: [56.9438, 24.1150], fame: 5, minutes: 60, tags: [food, local-life], setting: indoor, price: 0, hours: "08:00-17:00", best: morning,
      why: "Pickles and eel in airship hangars", about: "The halls were made from the frames of German Zeppelin sheds." }
  - { name: St Peter's Church, is: viewpoint, area: Old Town, at: [56.9475, 24.1093], fame: 4, minutes: 45, tags: [views, religion], setting: mixed, price: 1, hours: "Mo-Sa 10:00-18:00; Su 12:00-18:00", kids: great,
      why: "A lift up the three-tiered spire", about: "The windy gallery looks over red roofs to the river." }
  - { name: Riga Cathedral, is: church, area: Old Town, at: [56.9491, 24.1045], fame: 4, minutes: 45, tags: [religion, music], setting: indoor, price: 1, hours: "Mo-Sa 10:00-16:00; Su 14:00-16:00",
      why: "An organ of nearly 7,000 pipes", about: "Founded in 1211, with a brick cloister and short noon recitals." }
  - { name: Museum of the Occupation of Latvia, is: museum, area: Old Town, at: [56.9470, 24.1060], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "10:00-18:00", kids: dull,
      why: "Fifty years under Moscow and Berlin", about: "Deportees' belongings and testimony cover the years from 1940 to 1991." }
  - { name: Freedom Monument, is: landmark, area: Centrs, at: [56.9515, 24.1133], fame: 4, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "A copper woman holding three stars", about: "Laying flowers at this 1935 column could bring arrest in Soviet times." }
  - { name: Latvian National Museum of Art, is: gallery, area: Centrs, at: [56.9557, 24.1131], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Purvītis's thaws and a white attic", about: "Two centuries of Latvian painting, with terraces on the roof." }
  - { name: Three Brothers, is: landmark, area: Old Town, at: [56.9503, 24.1043], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The oldest houses in town, side by side", about: "Three dwellings from three centuries, a few steps from the Swedish Gate." }
  - { name: Bastion Hill, aka: [Bastejkalns], is: park, area: Centrs, at: [56.9520, 24.1112], fame: 3, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Little bridges over the old moat", about: "Wooden launches leave from the canal bank in the warm months." }
  - { name: Nativity Cathedral, is: church, area: Centrs, at: [56.9540, 24.1153], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-18:00",
      why: "Gold domes, once a Soviet planetarium", about: "The Orthodox cathedral has been repainted from floor to cupola." }
  - { name: Līvu Square, is: nightlife, area: Old Town, at: [56.9496, 24.1095], fame: 3, minutes: 50, tags: [nightlife, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Beer terraces below the Cat House", about: "The guild halls overlook bars and, in summer, live bands." }
eateries:
  - { name: Folkklubs Ala Pagrabs, area: Old Town, at: [56.9462, 24.1078], cuisine: [latvian], price: 2, serves: [dinner, drinks], hours: "16:00-24:00", book: advised, why: "Grey peas and folk bands in a cellar" }
  - { name: Lido Vērmanītis, area: Centrs, at: [56.9530, 24.1205], cuisine: [latvian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-20:30", kids: great, why: "Point at what you want and pay little" }
  - { name: Rozengrāls, area: Old Town, at: [56.9487, 24.1068], cuisine: [european], price: 3, serves: [lunch, dinner], hours: "13:00-22:00", kids: great, why: "Medieval recipes by candlelight" }
  - { name: Neiburgs, area: Old Town, at: [56.9484, 24.1058], cuisine: [latvian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00", why: "Baltic fish behind an art nouveau door" }
