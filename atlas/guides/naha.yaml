name: Naha
aka: [Okinawa]
depth: short
country: JP
region: asia
timeZone: Asia/Tokyo
at: [26.2150, 127.6850]
categories: [city, beach]
tagline: Capital of the old Ryukyu kingdom
expect: >-
  Okinawa was a separate kingdom until 1879, and its food, music and lion-dog roofs still set it apart from Japan.
  Naha was levelled in 1945 and rebuilt in concrete; the good beaches lie a ferry ride or a drive away. May and June are wet, and typhoons come from July to October.
highlights: [The curving walls of Shuri Castle, Blue parrotfish at Makishi market, Awamori and three-stringed folk songs]
bestMonths: [3, 4, 10, 11]
nights: [2, 3]
climate:
  highC: [20, 20, 22, 24, 27, 30, 32, 32, 31, 28, 25, 22]
  lowC: [15, 15, 17, 19, 22, 25, 27, 27, 26, 24, 20, 17]
  rainDays: [10, 10, 11, 10, 11, 11, 9, 12, 11, 8, 8, 9]
transport: { mode: train, kmh: 22, accessMinutes: 14, advice: "The Yui Rail monorail joins the airport, Kokusai Street and Shuri, and takes Suica. Taxis are cheaper than on the mainland." }
areas:
  - { name: Kokusai, at: [26.2150, 127.6850], stay: true, about: "The main street and its covered markets." }
  - { name: Shuri, at: [26.2170, 127.7170], about: "The royal hill east of the centre." }
hubs:
  - { name: Naha Airport, is: airport, code: OKA, at: [26.2065, 127.6520], by: train, minutes: 25, how: "The monorail reaches Kencho-mae in 13 minutes." }
  - { name: Tomari Port, is: port, at: [26.2240, 127.6835], by: walk, minutes: 18, how: "Kerama island ferries dock ten minutes from Miebashi station." }
dishes:
  - { name: Okinawa soba, for: meal, about: "Thick wheat noodles in clear broth with stewed pork." }
  - { name: goya champuru, for: meal, about: "Bitter gourd fried with tofu, egg and luncheon meat." }
  - { name: umibudo, for: snack, about: "Seaweed beads that pop like roe." }
sights:
  - { name: Shuri Castle, aka: [Shurijo], is: castle, area: Shuri, at: [26.2175, 127.7180], fame: 5, minutes: 100, tags: [history, architecture, views], setting: outdoor, price: 1, hours: "09:00-17:30", effort: moderate,
      why: "The red seat of the Ryukyu kings", about: "Chinese-style gates and coral walls surround a palace being rebuilt after a fire in 2019." }
  - { name: Kokusai Street, aka: [Kokusai-dori], is: quarter, area: Kokusai, at: [26.2155, 127.6865], fame: 5, minutes: 75, tags: [shopping, music, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A mile of sweet shops and folk taverns", about: "The first street to recover after the war." }
  - { name: Makishi Public Market, is: market, area: Kokusai, at: [26.2146, 127.6883], fame: 4, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "09:00-19:00; Jan 1-Jan 3 off", best: morning,
      why: "Pick a reef fish and eat it upstairs", about: "Pigs' faces and sea grapes, on sale daily except the fourth Sunday." }
  - { name: Tsuboya pottery street, is: quarter, area: Kokusai, at: [26.2127, 127.6920], fame: 4, minutes: 50, tags: [art, shopping], setting: outdoor, price: 0, hours: "10:00-18:00",
      why: "Where the roof lions are made", about: "The king gathered his potters along this limestone lane in 1682." }
  - { name: Shikinaen, aka: [Shikina-en], is: garden, area: Shuri, at: [26.2043, 127.7152], fame: 4, minutes: 55, tags: [nature, history], setting: outdoor, price: 1, hours: "Th-Tu 09:00-17:00",
      why: "A pond garden for Chinese envoys", about: "Banyans shade the path to a red-tiled royal villa." }
  - { name: Naminoue Shrine and beach, aka: [Naminoue Shrine], is: temple, area: Kokusai, at: [26.2207, 127.6712], fame: 4, minutes: 50, tags: [religion, beach], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: great,
      why: "A shrine on a coral cliff", about: "The city's one patch of sand lies below, facing a road bridge." }
  - { name: Okinawa Prefectural Museum, is: museum, area: Kokusai, at: [26.2273, 127.6938], fame: 3, minutes: 110, tags: [history, art, nature], setting: indoor, price: 1, hours: "Tu-Su 09:00-18:00; Dec 29-Jan 3 off",
      why: "The islands from coral to US rule", about: "History and art wings share a building shaped like a fortress." }
  - { name: Former Navy Underground Headquarters, is: museum, area: Kokusai, at: [26.1862, 127.6763], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "09:00-17:00", effort: moderate, kids: dull,
      why: "Hand-dug tunnels of the 1945 battle", about: "Grenade marks remain where the officers killed themselves." }
  - { name: Tamaudun, is: landmark, area: Shuri, at: [26.2183, 127.7147], fame: 3, minutes: 30, tags: [history], setting: outdoor, price: 1, hours: "09:00-17:30",
      why: "A stone palace for royal bones", about: "The dynasty's tomb of 1501 has a yard of coral fragments." }
  - { name: Kinjo stone path, is: quarter, area: Shuri, at: [26.2150, 127.7153], fame: 3, minutes: 35, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "A 16th-century road that the war missed", about: "Steep, slippery paving descends past a grove of sacred trees." }
  - { name: Fukushuen, is: garden, area: Kokusai, at: [26.2180, 127.6760], fame: 2, minutes: 40, tags: [nature, architecture], setting: outdoor, price: 1, hours: "Th-Tu 09:00-18:00", kids: great,
      why: "A cave behind a waterfall", about: "Craftsmen from Fuzhou built it in the old Chinese settlers' quarter." }
eateries:
  - { name: Yunangi, area: Kokusai, at: [26.2140, 127.6808], cuisine: [okinawan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,17:30-22:00; Dec 31-Jan 2 off", why: "Braised pork belly since 1970" }
  - { name: Jack's Steak House, area: Kokusai, at: [26.2130, 127.6725], cuisine: [steak], price: 2, serves: [lunch, dinner], hours: "Th-Tu 11:00-22:00; Dec 31-Jan 2 off", kids: great, why: "A diner left from the American years" }
  - { name: Urizun, area: Kokusai, at: [26.2175, 127.6962], cuisine: [okinawan, izakaya], price: 2, serves: [dinner, drinks], hours: "17:30-23:30", book: advised, why: "Awamori from every island distillery" }
  - { name: Shuri Soba, area: Shuri, at: [26.2180, 127.7225], cuisine: [noodles], price: 1, serves: [lunch], hours: "Mo-We,Fr,Sa 11:30-14:00; Dec 31-Jan 2 off", why: "Hand-cut noodles until they run out" }
