import { boulder, type CragSketch, sport, trad } from './sketch';

export const RIVERSIDE_CRAGS = {
  'kiln-quarry': {
    approachText:
      'Park at the lime kilns east of Kilnthorpe, clear of the gate. Follow the tramway through the short tunnel and keep left of the pool. Wear a helmet: the top terrace sheds stones after frost.',
    approachMinutes: 4,
    stone: 'limestone',
    season: 'noon',
    hero: 'quarry',
    walls: {
      'Kiln Wall': [
        sport(
          'The Firebox',
          'face',
          22,
          'Kiln Time 6a; Dressed to Kiln 6b+; Kiln Me Softly 6c; Licence to Kiln 7a+; Quicklime 6b; Slaked 6a+; In the Limelight 7a',
        ),
        sport(
          'The Flue',
          'face',
          25,
          'Feet of Clay 6c+; Glazed Expression 7b; Crackpot 6b; Biscuit Firing 6a; Thrown 7a; Potter About 5c; Up in Smoke 7b+',
        ),
      ],
      'Powder House': [
        sport(
          'Blast face',
          'steep',
          20,
          'Short Fuse 7b; Stand Well Back 7a; Three Long Whistles 7c; Damp Squib 6c; Fire in the Hole 7c+; Nobel Prize 8a; Aftershock 7a+',
        ),
        trad(
          'Shot holes',
          'crack',
          18,
          'Plug and Feathers 6a; You Know the Drill 5c; Boring, Boring 5a; Thin End of the Wedge 6c; Crowbar 6b; Hairline 7a; Splitting Headache 6b+',
        ),
      ],
      'Poolside Terrace': [
        sport(
          'Day shift',
          'slab',
          15,
          'Clocking On 4c; Tea Break 5a; Hard Hat Area 5b; The Foreman’s Dog 5c; Piecework 6a; Payday 6a+; Work to Rule 5b',
        ),
        sport(
          'Back shift',
          'face',
          18,
          'Overtime 6b; Time and a Half 6b+; Rust in Peace 6a; Don’t Quarry, Be Happy 6a+; On Aggregate 6c; Gravel Rash 6c+; Last Man Out 7a',
        ),
      ],
    },
    classics: {
      'In the Limelight': 'The clean white arête, in full view of everyone at the pool. Fall off gracefully.',
    },
  },
  'ferry-wall': {
    approachText:
      'Leave the car at the east landing, opposite Ferry Cross, and walk up the towpath to the iron ladder. The ledge below the routes is narrow, so tie the belayer in. The towpath floods after a thaw.',
    approachMinutes: 9,
    stone: 'limestone',
    season: 'dawn',
    hero: 'seaCliff',
    walls: {
      'Landing Stage': [
        sport(
          'Port',
          'face',
          20,
          'All Aboard 5a; Foot Passenger 5b; Roll On, Roll Off 6a; Ferry Nice 5c; Exact Fare Only 6b; Away with the Ferries 6b+',
        ),
        sport(
          'Starboard',
          'face',
          22,
          'Gangplank 6a+; Sea Legs 6b; Ferry Tale Ending 6c; Missed the Boat 6c+; Learning the Ropes 5a; Last Crossing 7a',
        ),
      ],
      'The Arch': [
        sport(
          'This side',
          'steep',
          26,
          'Pay the Ferryman 7a+; Styx and Stones 7b; Charon Regardless 6c+; Coin for the Crossing 7a; Three-Headed Dog 7b; Don’t Look Back 6c',
        ),
        sport(
          'The other side',
          'face',
          24,
          'Six Pomegranate Seeds 6b+; Lethe 6a; Asphodel 6a+; Uphill with a Boulder 6c; Just Out of Reach 7a; Elysium 6b',
        ),
      ],
      'Boathouse Wall': [
        sport(
          'Slipway',
          'slab',
          16,
          'Either Oar 5b; Coracle 5a; Shock and Oar 6a; Up the Creek 5c; Without a Paddle 6a+; Take a Punt 5c',
        ),
        trad(
          'Dry dock',
          'crack',
          18,
          'Caulk and Cheese 5b; Clinker Built 5c; Keelhauled 6b; Bilge Pump 6a; Barnacle 4c; Bail Out 6a+',
        ),
      ],
    },
    classics: {
      'Pay the Ferryman':
        'Follows the lip of the arch on big, spaced pockets. The toll is collected at the chains.',
    },
  },
  'ferry-stones': {
    approachText:
      'As for Ferry Wall: the stones lie on the shingle under the ladder. They are polished by the river, so bring a towel for your shoes.',
    approachMinutes: 8,
    stone: 'granite',
    season: 'noon',
    hero: null,
    walls: {
      'The Shingle': [
        boulder(
          'Skimmer',
          'slab',
          3,
          'Ducks and Drakes 4A; Seven Bounces 5B; Plop 3A; A Stone’s Throw 4C; Pebble Dash 6A',
        ),
        boulder(
          'Mooring Stone',
          'face',
          4,
          'Shingle and Ready to Mingle 6B; Bollard 5A; Half Hitch 5C; Knot Today 6C; Cast Off 6A+',
        ),
      ],
      Midstream: [
        boulder(
          'The Island',
          'steep',
          4,
          'Flotsam 6B+; Jetsam 6C+; High-Water Mark 7A; Marooned 7B; Message in a Bottle 6A; Driftwood 5B; Current Affairs 7A+; Early Bath 6C',
        ),
      ],
    },
    wallsWithoutTopo: ['Midstream'],
    classics: { 'Early Bath': 'The last move is over the river. A pad will not help, but dry clothes will.' },
  },
  'signal-cutting': {
    approachText:
      'Park at the old halt and follow the cycle path south along the trackbed. The routes start straight off the path, just past the signal box, so keep ropes and dogs to the side.',
    approachMinutes: 11,
    stone: 'redrock',
    season: 'autumn',
    hero: null,
    walls: {
      'Up Line': [
        sport(
          'Platform One',
          'face',
          13,
          'Mind the Gap 6a; Cheap Day Return 5b; Off-Peak 5a; Leaves on the Line 5c; The Wrong Kind of Snow 6b; Quiet Coach 6a+; Replacement Bus 4c',
        ),
        sport(
          'Signal box',
          'face',
          15,
          'Mixed Signals 6b+; Points Failure 6c; Semaphore 6b; Passed at Danger 7a; Ideas Above My Station 7a+; One-Track Mind 6c+; All Change 6a',
        ),
      ],
      'Down Line': [
        sport(
          'The Sidings',
          'slab',
          12,
          'Sleeper 4b; Shunter 5a; Chuffed 5c; Narrow Gauge 6a+; Anorak 4c; Training Plan 5b; Slow Train Home 4a',
        ),
        sport(
          'Tunnel mouth',
          'steep',
          14,
          'Tunnel Vision 7b; Full Steam 7a; Off the Rails 7b+; Loco Motive 6c; Night Mail 6c+; Hit the Buffers 7c; End of the Line 6b+',
        ),
      ],
    },
    classics: {
      'Mind the Gap': 'Two good breaks with nothing between them. The short may wish to claim a refund.',
    },
  },
  'smugglers-gorge': {
    approachText:
      'From the lay-by beyond Otterwick, take the sunken lane to the rim and go down the gully on fixed chains. The gorge is cool all summer. Take an 80 m rope, and knot the end.',
    approachMinutes: 25,
    stone: 'redrock',
    season: 'evening',
    hero: 'seaCliff',
    walls: {
      'Contraband Wall': [
        sport(
          'Green channel',
          'steep',
          34,
          'Nothing to Declare 7a; Duty Free 6c+; False Bottom 7b; Brandy for the Parson 7c; Baccy for the Clerk 7b+; Watch the Wall 8a; Under the Counter 7a+',
        ),
        sport(
          'Red channel',
          'steep',
          36,
          'Excise Regime 7c+; Old Customs 7b; Caught Red-Handed 8a+; Rum Do 7a; Over a Barrel 7c; The King’s Shilling 8b; Moonraker’s Excuse 8c+',
        ),
      ],
      'Lantern Cove': [
        sport(
          'The Lookout',
          'face',
          27,
          'Coast Is Clear 6a+; Two Flashes 6b; Muffled Oars 6c; Dark Lantern 6b+; Hush Money 7a; Ask No Questions 6c+; Tell No Lies 7a+',
        ),
        trad(
          'The Bolthole',
          'crack',
          25,
          'Secret Passage 5b; Priest Hole 5c; Tight Spot 6a+; Stowaway 6a; Turncoat 6c; Thick as Thieves 6b; Clean Getaway 6b+',
        ),
      ],
      'The Narrows': [
        sport(
          'River to rim',
          'face',
          115,
          'The Long Run 6b; Five and Twenty Ponies 6c; Over the Border 7a; Midnight Cargo 6a+; No Moon Tonight 7b; A Free Pardon 6c+',
        ),
      ],
    },
    classics: {
      'Brandy for the Parson':
        'A single tufa for thirty metres, thinning as your arms fill. Worth the walk on its own.',
    },
  },
} satisfies Record<string, CragSketch>;
