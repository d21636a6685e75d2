name: Guilin
aka: [Kweilin, Yangshuo]
depth: short
country: CN
region: asia
timeZone: Asia/Shanghai
at: [25.2780, 110.2930]
categories: [adventure]
rhythm: nature
tagline: Limestone peaks along the Li River
expect: >-
  The hills of Chinese ink painting rise straight out of Guilin's streets, and grow wilder downstream towards Yangshuo.
  Many visitors take the boat there and stay on among the rice fields. April to June is very wet and floods can stop the rafts; avoid national holidays, and set up Alipay first.
highlights: [The river cruise to Yangshuo, A bamboo raft on the Yulong, Rice terraces at Longji]
bestMonths: [4, 9, 10, 11]
nights: [3, 4]
climate:
  highC: [12, 14, 17, 24, 28, 31, 33, 33, 31, 26, 21, 15]
  lowC: [6, 8, 11, 16, 20, 24, 25, 25, 22, 18, 12, 7]
  rainDays: [9, 10, 15, 15, 15, 15, 13, 10, 6, 5, 7, 6]
transport: { mode: taxi, kmh: 30, accessMinutes: 8, advice: "Use DiDi in town, and hire a driver for the terraces. Around Yangshuo, bicycles are the pleasantest way between villages.", links: [[Guilin City, Longji, taxi, 130], [Yangshuo, Longji, taxi, 190], [Yangshuo, Xianggong, taxi, 60], [Guilin City, Xianggong, taxi, 90], [Longji, Xianggong, taxi, 200], [Guilin City, Yangshuo, taxi, 90]] }
areas:
  - { name: Guilin City, at: [25.2780, 110.2930], stay: true, about: "Lakes, osmanthus trees and most of the transport." }
  - { name: Yangshuo, at: [24.7780, 110.4900], stay: true, about: "A noisy resort town in the best of the scenery." }
  - { name: Longji, at: [25.7600, 110.1200], about: "Zhuang and Yao mountain villages to the north." }
  - { name: Xianggong, at: [24.9330, 110.4900], about: "Kumquat hills across the river from Xingping, with no bridge." }
hubs:
  - { name: Guilin Liangjiang Airport, is: airport, code: KWL, at: [25.2180, 110.0400], by: taxi, minutes: 45, how: "Take a taxi, or a shuttle coach to the city or Yangshuo." }
  - { name: Guilin station, is: station, at: [25.2640, 110.2790], by: taxi, minutes: 12, how: "It is far more central than the North and West stations." }
dishes:
  - { name: Guilin rice noodles, for: meal, about: "Tossed with spiced gravy, crisp pork and pickled beans." }
  - { name: beer fish, for: meal, about: "River fish braised with tomato, chilli and lager." }
  - { name: osmanthus cake, for: snack, about: "A soft sweet scented with the city's namesake blossom." }
sights:
  - { name: Li River cruise, aka: [Mopanshan Wharf], is: boat, area: Guilin City, at: [25.1480, 110.4200], fame: 5, minutes: 390, tags: [nature, views], setting: mixed, price: 3, hours: "09:30-16:00", best: morning, book: required,
      why: "Four hours through an ink painting", about: "Boats sail one way to Yangshuo each morning, and the time here allows for the road back." }
  - { name: Yulong River rafting, is: boat, area: Yangshuo, at: [24.7750, 110.4330], fame: 5, minutes: 110, tags: [nature, adventure], setting: outdoor, price: 2, hours: "08:30-16:30", book: advised, kids: no,
      why: "Poled over little weirs on bamboo", about: "Two-seat rafts drift between paddies; small children and the over-70s are refused." }
  - { name: Longji Rice Terraces, aka: [Longsheng Rice Terrace, Ping'an], is: hike, area: Longji, at: [25.7600, 110.1200], fame: 4, minutes: 210, tags: [nature, views, local-life], setting: outdoor, price: 2, hours: "08:00-17:30", effort: hard,
      why: "Mountains carved into contour lines", about: "The fields are flooded in May and golden from late September." }
  - { name: Elephant Trunk Hill, is: park, area: Guilin City, at: [25.2700, 110.2920], fame: 4, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "07:30-18:00", kids: great,
      why: "A rock that drinks from the river", about: "The natural arch is the city's badge." }
  - { name: Reed Flute Cave, is: nature, area: Guilin City, at: [25.3065, 110.2690], fame: 4, minutes: 70, tags: [nature], setting: indoor, price: 2, hours: "08:30-17:00", kids: great, effort: moderate,
      why: "Stalactites in sweet-shop colours", about: "A guided loop ends at a mirror pool in a great chamber." }
  - { name: Sun and Moon Pagodas, is: landmark, area: Guilin City, at: [25.2738, 110.2910], fame: 4, minutes: 45, tags: [views, architecture], setting: outdoor, price: 0, hours: "08:00-22:00", best: evening,
      why: "Gold and silver towers in a lake", about: "The shore path is free and best after the lights come on." }
  - { name: Xingping, is: quarter, area: Yangshuo, at: [24.9200, 110.5270], fame: 4, minutes: 110, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, daylight: true,
      why: "The view on the 20-yuan note", about: "An old river port with a street of timber shops." }
  - { name: Solitary Beauty Peak, aka: [Jingjiang Princes' Palace], is: palace, area: Guilin City, at: [25.2840, 110.2950], fame: 3, minutes: 100, tags: [history, views], setting: mixed, price: 2, hours: "08:30-17:00", effort: moderate,
      why: "A pinnacle inside a prince's walls", about: "Some 300 steep steps rise behind the old examination cells." }
  - { name: Seven Star Park, is: park, area: Guilin City, at: [25.2750, 110.3070], fame: 3, minutes: 110, tags: [nature, history], setting: outdoor, price: 1, hours: "07:00-18:00", kids: great,
      why: "Camel Hill and wild macaques", about: "Poems were carved on its cliffs a thousand years ago." }
  - { name: Xianggong Hill, is: viewpoint, area: Xianggong, at: [24.9330, 110.4900], fame: 3, minutes: 60, tags: [views], setting: outdoor, price: 1, daylight: true, hours: "06:00-18:00", effort: moderate,
      why: "A horseshoe bend from above", about: "Twenty minutes of stairs lead to platforms over the river's west bank." }
  - { name: West Street, is: nightlife, area: Yangshuo, at: [24.7770, 110.4910], fame: 3, minutes: 60, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Ginger sweets and very loud bars", about: "Yangshuo's old main street runs between floodlit peaks." }
  - { name: Fubo Hill, is: viewpoint, area: Guilin City, at: [25.2870, 110.3000], fame: 2, minutes: 50, tags: [views, art], setting: outdoor, price: 1, hours: "08:00-17:30", effort: moderate,
      why: "Tang Buddhas in a riverside cave", about: "A small, sheer peak with one foot in the water." }
eateries:
  - { name: Chunji Roast Goose, area: Guilin City, at: [25.2725, 110.2855], cuisine: [chinese], price: 2, serves: [lunch, dinner], hours: "11:00-14:00,17:00-21:00", why: "Goose and taro on Zhongshan Road" }
  - { name: Chongshan Rice Noodles, area: Guilin City, at: [25.2795, 110.2925], cuisine: [noodles], price: 1, serves: [breakfast, lunch], hours: "07:00-20:00", why: "The local breakfast, on Yiren Road" }
  - { name: Yangshuo Mountain Retreat, area: Yangshuo, at: [24.7420, 110.4700], cuisine: [chinese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-20:30", why: "Beer fish on the bank of the Yulong" }
