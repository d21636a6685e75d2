name: Santa Fe
depth: short
country: US
region: north-america
timeZone: America/Denver
at: [35.6870, -105.9385]
categories: [city]
tagline: Adobe, art and red or green chile
expect: "Founded by Spain in 1610 among much older Pueblo towns, Santa Fe is small, earth-coloured and crammed with galleries. It sits at 2,100 metres, so take the first day gently and expect cold nights. The town goes to bed early, and rooms vanish during August's Indian Market."
highlights: [Pueblo jewellers under the palace porch, Galleries along Canyon Road, Enchiladas with both chiles]
bestMonths: [5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [7, 9, 14, 18, 24, 30, 31, 29, 26, 20, 12, 6]
  lowC: [-7, -5, -2, 1, 6, 11, 14, 13, 9, 3, -3, -7]
  rainDays: [3, 3, 3, 3, 3, 4, 8, 8, 5, 4, 3, 3]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 32, accessMinutes: 7, advice: "The Plaza, Canyon Road and Railyard are within a walk of each other. Drive to Museum Hill, as buses are infrequent." }
areas:
  - { name: Plaza, at: [35.6865, -105.9385], stay: true, about: "The Spanish colonial centre." }
  - { name: Railyard, at: [35.6830, -105.9480], stay: true, about: "Warehouses with newer art." }
  - { name: Museum Hill, at: [35.6650, -105.9260], about: "Juniper slopes on the Old Santa Fe Trail." }
  - { name: Midtown, at: [35.6550, -105.9960], about: "Workshops off Cerrillos Road." }
hubs:
  - { name: Albuquerque Sunport, is: airport, code: ABQ, at: [35.0495, -106.6170], by: car, minutes: 75, how: "Drive up Interstate 25 or book a shuttle van." }
  - { name: Santa Fe Airport, is: airport, code: SAF, at: [35.6180, -106.0850], by: taxi, minutes: 25, how: "Reserve a ride, since few cars wait." }
dishes:
  - { name: blue corn enchiladas, for: meal, about: "Say Christmas to get both red and green chile." }
  - { name: carne adovada, for: meal, about: "Pork baked slowly in pure red chile." }
  - { name: sopaipillas, for: snack, about: "Hollow fried pillows to fill with honey." }
sights:
  - { name: Santa Fe Plaza, is: square, area: Plaza, at: [35.6874, -105.9385], fame: 5, minutes: 50, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Buy silver from whoever made it", about: "Native artists lay out blankets along the north side each day." }
  - { name: Georgia O'Keeffe Museum, is: gallery, area: Plaza, at: [35.6890, -105.9412], fame: 5, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "Th-Mo 10:00-17:00", book: advised,
      why: "Bones, flowers and red hills", about: "Her brushes and camping kit are shown with the paintings." }
  - { name: Canyon Road, is: quarter, area: Plaza, at: [35.6820, -105.9295], fame: 5, minutes: 110, tags: [art, shopping], setting: mixed, price: 0, hours: "10:00-17:00",
      why: "Scores of galleries in adobe homes", about: "Nobody minds if you only look." }
  - { name: Meow Wolf, aka: [House of Eternal Return], is: gallery, area: Midtown, at: [35.6544, -105.9966], fame: 4, minutes: 140, tags: [art], setting: indoor, price: 3, hours: "We-Mo 10:00-19:00", kids: great, book: advised,
      why: "Open the fridge and walk through", about: "A family house in an old bowling alley leaks into other worlds." }
  - { name: Museum of International Folk Art, is: museum, area: Museum Hill, at: [35.6640, -105.9258], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00; Nov-Apr Mo off", kids: great,
      why: "Ten thousand toys in tiny towns", about: "The designer Alexander Girard staged his own collection." }
  - { name: Loretto Chapel, is: church, area: Plaza, at: [35.6855, -105.9378], fame: 4, minutes: 25, tags: [architecture], setting: indoor, price: 1, hours: "09:30-16:30",
      why: "A spiral stair with no centre post", about: "The nuns credited it to St Joseph." }
  - { name: Cathedral Basilica of St Francis, is: church, area: Plaza, at: [35.6866, -105.9363], fame: 3, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "Tu-Sa 09:30-16:00",
      why: "A homesick French bishop's church", about: "A side chapel keeps a Madonna brought in 1625." }
  - { name: New Mexico History Museum, aka: [Palace of the Governors], is: museum, area: Plaza, at: [35.6883, -105.9382], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00; Nov-Apr Mo off",
      why: "From the Pueblo Revolt to the bomb", about: "It adjoins the low mud palace of the Spanish governors." }
  - { name: Museum of Indian Arts and Culture, is: museum, area: Museum Hill, at: [35.6652, -105.9250], fame: 3, minutes: 85, tags: [art, history], setting: indoor, price: 2, hours: "10:00-17:00; Nov-Apr Mo off",
      why: "Pottery explained by its makers' heirs", about: "Pueblo, Navajo and Apache voices narrate the rooms." }
  - { name: Santa Fe Farmers' Market, is: market, area: Railyard, at: [35.6825, -105.9490], fame: 3, minutes: 55, tags: [food], setting: mixed, price: 0, hours: "Sa 08:00-13:00", best: morning,
      why: "Chiles tumbling in roasters", about: "The smoke hangs over the tracks from late summer." }
  - { name: Cross of the Martyrs, is: viewpoint, area: Plaza, at: [35.6895, -105.9330], fame: 2, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "06:00-22:00", best: sunset, effort: moderate, everyDay: true,
      why: "Sundown over the Jemez range", about: "A brick ramp zigzags up from Paseo de Peralta." }
  - { name: Santa Fe Botanical Garden, is: garden, area: Museum Hill, at: [35.6662, -105.9262], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 2, hours: "We-Su 10:00-16:00",
      why: "What grows on very little rain", about: "A red bridge crosses an arroyo to piñon woodland." }
  - { name: La Fonda lounge, is: nightlife, area: Plaza, at: [35.6866, -105.9378], fame: 2, minutes: 60, tags: [nightlife, history], setting: indoor, price: 2, hours: "16:00-22:00", best: evening, kids: dull,
      why: "A margarita at the end of the trail", about: "The 1922 hotel is full of painted glass and tinwork." }
eateries:
  - { name: The Shed, area: Plaza, at: [35.6876, -105.9367], cuisine: [new-mexican], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:00-14:30,17:00-21:00",
      why: "Red chile in a hacienda of 1692" }
  - { name: Cafe Pasqual's, area: Plaza, at: [35.6862, -105.9397], cuisine: [new-mexican], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "We-Mo 08:00-15:00,17:30-21:00",
      why: "Huevos at the communal table" }
  - { name: Tomasita's, area: Railyard, at: [35.6845, -105.9465], cuisine: [new-mexican], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-21:00", kids: great,
      why: "Sopaipillas in the old depot" }
  - { name: Plaza Cafe, area: Plaza, at: [35.6876, -105.9392], cuisine: [diner], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-20:30",
      why: "A diner on the square since 1905" }
