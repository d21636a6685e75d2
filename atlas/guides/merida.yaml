name: Mérida
aka: [Merida, Mérida Yucatán]
depth: short
country: MX
region: latin-america
timeZone: America/Merida
at: [20.9710, -89.6225]
categories: [city]
tagline: Maya cooking and music in the plazas
expect: >-
  Yucatán's capital is a flat grid of painted house fronts, with mansions paid for by sisal rope and free music in some square most nights.
  It is among Mexico's safest cities. April and May can pass 40°C, so go out early, rest at midday and come back out at dusk.
highlights: [Mansions along Paseo de Montejo, The Thursday serenade at Santa Lucía, Pit-roasted pork for breakfast]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 4]
climate:
  highC: [31, 32, 34, 36, 37, 35, 35, 35, 34, 33, 31, 31]
  lowC: [18, 18, 19, 21, 23, 23, 23, 23, 23, 21, 20, 18]
  rainDays: [4, 3, 2, 2, 5, 11, 13, 13, 14, 9, 5, 4]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 24, accessMinutes: 7, advice: "Walk the centre, where even-numbered streets run north to south. App taxis are cheap, and Va y Ven buses need a prepaid card." }
areas:
  - { name: Centro, at: [20.9680, -89.6235], stay: true, about: "The colonial grid, built from the stones of a Maya city." }
  - { name: Montejo, at: [20.9820, -89.6190], stay: true, about: "The boulevard district of the sisal barons." }
  - { name: North Mérida, at: [21.0340, -89.6290], about: "Malls and convention halls on the road to the coast." }
hubs:
  - { name: Mérida Airport, is: airport, code: MID, at: [20.9340, -89.6630], by: taxi, minutes: 25, how: "Buy a taxi ticket before leaving the terminal." }
  - { name: ADO bus station, aka: [CAME], is: coach, at: [20.9615, -89.6310], by: taxi, minutes: 10, how: "It is seven blocks south-west of the main square." }
  - { name: Mérida Teya station, is: station, at: [20.9290, -89.5140], by: bus, minutes: 50, how: "Electric buses meet the Tren Maya and run to La Plancha park." }
dishes:
  - { name: cochinita pibil, for: meal, about: "Pork baked in banana leaves with achiote and sour orange." }
  - { name: sopa de lima, for: meal, about: "Turkey broth sharpened with local lime, under fried tortilla strips." }
  - { name: a marquesita, for: snack, about: "A crisp rolled wafer filled with grated Edam." }
sights:
  - { name: Plaza Grande, is: square, area: Centro, at: [20.9671, -89.6237], fame: 5, minutes: 35, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Laurel shade and courting chairs", about: "Arcades, the town hall and the green Government Palace surround the square of 1542." }
  - { name: Paseo de Montejo, is: quarter, area: Montejo, at: [20.9800, -89.6192], fame: 5, minutes: 70, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Paris as rope millionaires saw it", about: "Wide pavements lead north to the carved Monumento a la Patria.", tip: "Bicycles take over the road on Sunday mornings." }
  - { name: Gran Museo del Mundo Maya, is: museum, area: North Mérida, at: [21.0345, -89.6295], fame: 4, minutes: 120, tags: [history, art], setting: indoor, price: 1, hours: "We-Mo 09:00-17:00",
      why: "The Maya, from today backwards", about: "Jade, stelae and textiles are shown in a building shaped after the sacred ceiba tree." }
  - { name: Mérida Cathedral, aka: [Catedral de San Ildefonso], is: church, area: Centro, at: [20.9672, -89.6226], fame: 4, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "07:00-12:00,16:30-19:00", everyDay: true,
      why: "Bare limestone, finished in 1598", about: "Revolutionaries stripped it in 1915, and a huge wooden Christ now fills the apse." }
  - { name: Casa de Montejo, is: museum, area: Centro, at: [20.9664, -89.6238], fame: 4, minutes: 35, tags: [history, architecture], setting: indoor, price: 0, hours: "Tu-Sa 10:00-18:00; Su 10:00-14:00",
      why: "The conquerors' own front door", about: "Carved soldiers stand on severed heads outside, and Victorian-era rooms lie within." }
  - { name: Lucas de Gálvez Market, is: market, area: Centro, at: [20.9630, -89.6212], fame: 4, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-16:00", best: morning,
      why: "Habaneros and bricks of spice paste", about: "The main market is hot, cramped and good for a plate of panuchos." }
  - { name: Santa Lucía serenade, aka: [Parque de Santa Lucía], is: show, area: Centro, at: [20.9711, -89.6226], fame: 4, minutes: 60, tags: [music, local-life], setting: outdoor, price: 0, hours: "Th 21:00-22:15", best: evening,
      why: "Guitar trios every week since 1965", about: "Singers, poets and jarana dancers take turns on a small corner stage." }
  - { name: Palacio Cantón, is: museum, area: Montejo, at: [20.9778, -89.6197], fame: 3, minutes: 60, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 09:00-17:00",
      why: "Archaeology up a marble staircase", about: "A governor's mansion hosts changing displays of finds from the peninsula." }
  - { name: Quinta Montes Molina, is: museum, area: Montejo, at: [20.9862, -89.6183], fame: 3, minutes: 50, tags: [history, architecture], setting: indoor, price: 1, hours: "Mo-Fr 09:00-16:00; Sa 09:00-13:00", kids: dull,
      why: "A sisal mansion still furnished", about: "The visit runs from the chandeliers down to the servants' basement." }
  - { name: Parque La Plancha, is: park, area: Montejo, at: [20.9745, -89.6135], fame: 3, minutes: 60, tags: [nature, local-life], setting: outdoor, price: 0, hours: "07:00-22:00", kids: great,
      why: "Splash fountains in the old rail yard", about: "It has a lake and playgrounds, though the young trees give little shade yet." }
  - { name: Parque de Santiago, is: square, area: Centro, at: [20.9697, -89.6303], fame: 2, minutes: 40, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A parish square with supper stalls", about: "Older couples dance to a big band here on Tuesday nights." }
  - { name: Parque del Centenario, is: zoo, area: Centro, at: [20.9692, -89.6400], fame: 2, minutes: 75, tags: [animals, local-life], setting: outdoor, price: 0, hours: "Tu-Su 08:00-17:00", kids: great,
      why: "A little train under big trees", about: "Local families picnic at this old-fashioned park and menagerie from 1910." }
eateries:
  - { name: La Chaya Maya, area: Centro, at: [20.9710, -89.6236], cuisine: [yucatecan], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "Papadzules and hand-patted tortillas" }
  - { name: Apoala, area: Centro, at: [20.9714, -89.6226], cuisine: [mexican], price: 3, serves: [lunch, dinner], hours: "14:00-23:00", book: advised, why: "Oaxacan plates under the arcade" }
  - { name: Taquería La Lupita, area: Centro, at: [20.9703, -89.6304], cuisine: [yucatecan], price: 1, serves: [breakfast, lunch], hours: "07:00-13:30", why: "Salbutes in Santiago market" }
  - { name: Sorbetería Colón, area: Centro, at: [20.9677, -89.6240], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "10:00-22:00", kids: great, why: "Coconut and mamey ices since 1907" }
