name: Innsbruck
depth: short
country: AT
region: europe
timeZone: Europe/Vienna
at: [47.2675, 11.3935]
categories: [city, adventure]
tagline: A Habsburg town under a wall of rock
expect: "Innsbruck is a university city where people ride the bus in ski boots, and lifts climb from the centre to over 2,200 metres. The Gothic old town takes a morning. Summer afternoons often end in thunder, lifts pause for maintenance in spring and autumn, and shops close on Sundays."
highlights: [From street to summit on the Nordkette, Bronze giants round an empty tomb, Looking down the ski jump]
bestMonths: [1, 2, 6, 7, 8, 9, 12]
nights: [2, 3]
climate:
  highC: [4, 7, 12, 17, 21, 24, 26, 25, 21, 16, 9, 4]
  lowC: [-4, -3, 1, 4, 9, 12, 14, 13, 10, 5, 1, -3]
  rainDays: [8, 7, 8, 9, 11, 14, 14, 13, 10, 8, 8, 8]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 17, accessMinutes: 10, advice: "Buy tickets before boarding buses and trams. Stays of two nights at partner hotels include free travel, and the Innsbruck Card adds lifts and museums.", links: [[Hungerburg, Old Town, cable-car, 20], [Wattens, Old Town, bus, 45]] }
areas:
  - { name: Old Town, aka: [Altstadt], at: [47.2685, 11.3935], stay: true, about: "Arcaded lanes by the bridge over the Inn." }
  - { name: Hungerburg, at: [47.2820, 11.3980], about: "The sunny slope north of the river." }
  - { name: Bergisel and Ambras, at: [47.2520, 11.4150], about: "Wooded knolls on the southern edge." }
  - { name: Wattens, at: [47.2940, 11.6010], about: "A factory town down the valley." }
hubs:
  - { name: Innsbruck Hauptbahnhof, is: station, at: [47.2633, 11.4008], by: walk, minutes: 12, how: "Head west to Maria-Theresien-Strasse and turn right." }
  - { name: Innsbruck Airport, is: airport, code: INN, at: [47.2575, 11.3515], by: bus, minutes: 25, how: "Bus F runs through the centre." }
dishes:
  - { name: Tiroler Gröstl, for: meal, about: "Potato and beef fried together under an egg." }
  - { name: Kaspressknödel, for: meal, about: "Flat fried cheese dumplings in broth." }
  - { name: Kaiserschmarrn, for: snack, diets: [vegetarian], about: "Torn pancake with stewed fruit." }
sights:
  - { name: Nordkette cable cars, aka: [Hungerburgbahn], is: ride, area: Old Town, at: [47.2707, 11.3953], fame: 5, minutes: 190, tags: [views, nature], setting: outdoor, price: 3, hours: "08:30-17:00; Apr 7-Apr 25,Nov 3-Nov 25 off", best: morning, kids: great, everyDay: true,
      why: "City on one side, wilderness behind", about: "Zaha Hadid's funicular connects with two cable cars to the Hafelekar ridge." }
  - { name: Golden Roof, aka: [Goldenes Dachl], is: landmark, area: Old Town, at: [47.2686, 11.3933], fame: 5, minutes: 40, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "An emperor's box under 2,657 tiles", about: "Maximilian I watched tournaments from it, at the head of the old main street." }
  - { name: Court Church, aka: [Hofkirche], is: church, area: Old Town, at: [47.2684, 11.3953], fame: 4, minutes: 40, tags: [art, history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-17:00; Su 12:30-17:00",
      why: "Twenty-eight black bronze mourners", about: "They guard a tomb in which the emperor was never laid." }
  - { name: Hofburg, aka: [Imperial Palace], is: palace, area: Old Town, at: [47.2689, 11.3948], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "09:00-17:00",
      why: "Maria Theresa's family album", about: "Portraits of her sixteen children line the great hall." }
  - { name: Ambras Castle, aka: [Schloss Ambras], is: castle, area: Bergisel and Ambras, at: [47.2567, 11.4347], fame: 4, minutes: 130, tags: [history, art], setting: mixed, price: 2, hours: "10:00-17:00; Nov off",
      why: "A Renaissance cabinet of wonders", about: "Archduke Ferdinand's armour, corals and oddities remain in the halls built for them." }
  - { name: Bergisel Ski Jump, is: viewpoint, area: Bergisel and Ambras, at: [47.2490, 11.3995], fame: 4, minutes: 65, tags: [sport, views], setting: mixed, price: 2, hours: "We-Mo 10:00-17:00; Nov,Jan 1-Jan 5 off",
      why: "The jumper's view, straight at a cemetery", about: "Lifts climb the Olympic tower, and athletes often train in summer." }
  - { name: Alpine Zoo, aka: [Alpenzoo], is: zoo, area: Hungerburg, at: [47.2807, 11.3980], fame: 3, minutes: 120, tags: [animals], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great, effort: moderate, everyDay: true,
      why: "Ibex, lynx and bearded vultures", about: "Only Alpine species live on this steep site." }
  - { name: City Tower, aka: [Stadtturm], is: viewpoint, area: Old Town, at: [47.2682, 11.3935], fame: 3, minutes: 30, tags: [views], setting: mixed, price: 1, hours: "10:00-17:00", effort: moderate,
      why: "The fire watchman's balcony", about: "A double spiral of 133 steps leads up." }
  - { name: Tyrolean Folk Art Museum, is: museum, area: Old Town, at: [47.2686, 11.3958], fame: 3, minutes: 70, tags: [art, local-life], setting: indoor, price: 2, hours: "09:00-17:00",
      why: "Pine parlours and carnival masks", about: "Whole farmhouse rooms were moved here with their stoves." }
  - { name: Swarovski Crystal Worlds, aka: [Swarovski Kristallwelten], is: gallery, area: Wattens, at: [47.2942, 11.6008], fame: 4, minutes: 150, tags: [art, shopping], setting: mixed, price: 3, hours: "09:00-19:00", kids: great,
      why: "Glittering rooms behind a grass giant", about: "Artists' installations lead to a shop and a play tower." }
  - { name: Mariahilf houses, aka: [Innbrücke], is: viewpoint, area: Old Town, at: [47.2678, 11.3902], fame: 3, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "A coloured row beneath the peaks", about: "It is best seen from the square by the market hall." }
  - { name: Hofgarten, is: park, area: Old Town, at: [47.2715, 11.3975], fame: 2, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "07:00-17:00", kids: great,
      why: "Old trees and giant chess", about: "The court garden has a pond and a playground." }
eateries:
  - { name: Stiftskeller, area: Old Town, at: [47.2681, 11.3948], cuisine: [austrian], price: 2, serves: [lunch, dinner], hours: "11:00-22:00",
      why: "Gröstl in a big beer garden" }
  - { name: Weisses Rössl, area: Old Town, at: [47.2678, 11.3925], cuisine: [austrian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:45-14:00,18:00-21:30", book: advised,
      why: "Dumplings upstairs in an old inn" }
  - { name: Goldener Adler, area: Old Town, at: [47.2684, 11.3923], cuisine: [austrian], price: 3, serves: [lunch, dinner], hours: "12:00-21:30",
      why: "Feeding travellers since 1390" }
  - { name: Strudel Café Kröll, area: Old Town, at: [47.2686, 11.3940], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-18:00", kids: great,
      why: "Strudels both sweet and savoury" }
