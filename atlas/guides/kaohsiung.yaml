name: Kaohsiung
aka: [Gaoxiong, Takao]
depth: short
country: TW
region: asia
timeZone: Asia/Taipei
at: [22.6290, 120.3000]
categories: [city]
tagline: Taiwan's sunny harbour city
expect: >-
  Once all steelworks and docks, Kaohsiung has given its waterfront over to art, trams and bicycles.
  It is slower, cheaper and sunnier than Taipei, with gaudy temples and good seafood. Winters are dry and warm but hazy, while summer brings downpours and typhoons.
highlights: [Into the dragon's mouth at Lotus Pond, The ferry to Cijin, Warehouses of art at Pier-2]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [24, 25, 27, 29, 31, 32, 33, 32, 32, 30, 28, 25]
  lowC: [16, 17, 20, 23, 25, 27, 27, 26, 26, 24, 21, 18]
  rainDays: [2, 2, 3, 4, 7, 12, 12, 15, 8, 3, 2, 2]
transport: { mode: metro, kmh: 27, accessMinutes: 13, advice: "An EasyCard or iPASS pays for the metro, the circular tram, buses and the Cijin ferry.", links: [[Centre, Cijin, ferry, 45], [Yancheng, Cijin, ferry, 30], [Zuoying, Cijin, ferry, 65], [Dashu, Cijin, ferry, 110], [Centre, Dashu, bus, 70]] }
areas:
  - { name: Centre, at: [22.6280, 120.3080], stay: true, about: "Hotels and night markets where the metro lines cross." }
  - { name: Yancheng, at: [22.6220, 120.2780], stay: true, about: "The old dockside under Monkey Mountain." }
  - { name: Cijin, at: [22.6130, 120.2670], about: "The thin island that shelters the port." }
  - { name: Zuoying, at: [22.6750, 120.2920], about: "Temples and a lake near the high-speed station." }
  - { name: Dashu, at: [22.7560, 120.4430], about: "Pineapple hills to the north-east." }
hubs:
  - { name: Kaohsiung Airport, is: airport, code: KHH, at: [22.5710, 120.3450], by: metro, minutes: 30, how: "The red line runs straight to Formosa Boulevard." }
  - { name: Zuoying high-speed station, is: station, at: [22.6875, 120.3080], by: metro, minutes: 22, how: "Take the red line south." }
dishes:
  - { name: milkfish congee, for: meal, about: "Boned local fish in rice soup with ginger." }
  - { name: duck rice, for: meal, about: "Sliced smoked duck and braised pork over a small bowl." }
  - { name: papaya milk, for: drink, diets: [vegetarian], about: "Blended to order and drunk before it turns bitter." }
sights:
  - { name: Lotus Pond, aka: [Dragon and Tiger Pagodas], is: temple, area: Zuoying, at: [22.6805, 120.2925], fame: 5, minutes: 110, tags: [religion, architecture], setting: outdoor, price: 0, hours: "08:00-17:30", kids: great,
      why: "In by the dragon, out by the tiger", about: "Painted pavilions and a giant god stand on piers along the lake." }
  - { name: Pier-2 Art Center, is: quarter, area: Yancheng, at: [22.6200, 120.2815], fame: 5, minutes: 120, tags: [art, shopping], setting: mixed, price: 0, hours: "10:00-18:00; Fr-Su 10:00-20:00", kids: great,
      why: "Sculpture among old sugar warehouses", about: "Studios and shops run along the quay to a white swing bridge." }
  - { name: Fo Guang Shan Buddha Museum, is: temple, area: Dashu, at: [22.7560, 120.4430], fame: 5, minutes: 170, tags: [religion, architecture, art], setting: mixed, price: 0, hours: "We-Mo 09:00-18:00",
      why: "Eight pagodas before a colossal Buddha", about: "Taiwan's largest monastery built it to house a tooth relic." }
  - { name: Cijin Beach and old street, is: beach, area: Cijin, at: [22.6105, 120.2670], fame: 4, minutes: 100, tags: [beach, food], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Grilled squid and black sand", about: "Hire a bicycle for the shore path, since currents make swimming risky." }
  - { name: Kaohsiung Lighthouse, aka: [Cihou Lighthouse], is: viewpoint, area: Cijin, at: [22.6153, 120.2650], fame: 4, minutes: 55, tags: [views, history], setting: outdoor, price: 0, hours: "Tu-Su 10:00-21:00", best: sunset, effort: moderate,
      why: "Ships squeezing through the harbour mouth", about: "A Qing brick fort shares the hilltop." }
  - { name: Liuhe Night Market, is: market, area: Centre, at: [22.6320, 120.2990], fame: 4, minutes: 60, tags: [food], setting: outdoor, price: 0, hours: "18:00-24:00", best: evening,
      why: "Seafood stalls with room to walk", about: "A wide street closed to traffic every night." }
  - { name: Dome of Light, aka: [Formosa Boulevard station], is: landmark, area: Centre, at: [22.6314, 120.3020], fame: 4, minutes: 20, tags: [art], setting: indoor, price: 0, hours: "07:00-23:00",
      why: "A metro ceiling of coloured glass", about: "Narcissus Quagliata's work is thirty metres across." }
  - { name: Former British Consulate at Takao, is: museum, area: Yancheng, at: [22.6190, 120.2668], fame: 3, minutes: 60, tags: [history, views], setting: mixed, price: 1, hours: "Th-Tu 10:00-19:00", effort: moderate,
      why: "Red-brick verandas over the strait", about: "Steps join the 1879 office on the quay to the residence above." }
  - { name: Love River, is: park, area: Yancheng, at: [22.6240, 120.2890], fame: 3, minutes: 50, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening, daylight: false,
      why: "Lit bridges and solar boats", about: "A former sewer, cleaned and lined with promenades." }
  - { name: Kaohsiung Museum of Fine Arts, is: gallery, area: Zuoying, at: [22.6567, 120.2865], fame: 3, minutes: 90, tags: [art, nature], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:30",
      why: "Southern and Indigenous artists", about: "It stands in a sculpture park with a wetland." }
  - { name: Weiwuying, aka: [National Kaohsiung Center for the Arts], is: landmark, area: Centre, at: [22.6230, 120.3425], fame: 3, minutes: 50, tags: [architecture, music], setting: mixed, price: 0, hours: "11:00-21:00",
      why: "A steel canopy welded by shipbuilders", about: "People dance and play the public piano beneath four theatres." }
  - { name: National Science and Technology Museum, is: museum, area: Centre, at: [22.6410, 120.3225], fame: 2, minutes: 130, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "Cool halls of buttons to press", about: "A very large hands-on museum for a hot afternoon." }
eateries:
  - { name: Gang Yuan Beef Noodles, area: Yancheng, at: [22.6210, 120.2865], cuisine: [taiwanese, noodles], price: 1, serves: [lunch, dinner], hours: "10:30-20:00", why: "Dry beef noodles with raw garlic" }
  - { name: Duck Zhen, area: Yancheng, at: [22.6232, 120.2815], cuisine: [taiwanese], price: 1, serves: [lunch, dinner], hours: "We-Mo 10:30-20:00", why: "Duck rice on a street corner" }
  - { name: Xing Long Ju, area: Centre, at: [22.6305, 120.2935], cuisine: [taiwanese], price: 1, serves: [breakfast], hours: "We-Su 05:00-11:00", why: "Soup buns and soy milk since 1954" }
  - { name: Din Tai Fung Hanshin Arena, area: Zuoying, at: [22.6695, 120.3023], cuisine: [dumplings], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-20:30", kids: great, why: "Eighteen-pleat soup dumplings" }
